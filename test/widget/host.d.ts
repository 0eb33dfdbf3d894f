import type { Widget } from 'src/services/types';
import type { ColorScheme } from 'src/theme/colors';

interface DisplayedWidget {
  /** In layout order. */
  texts: string[];
  textColors: string[];
  backgroundColor: string;
  /** The filled part of the bar or ring. */
  progressPercent: number | undefined;
  spokenLabel: string;
  url: string;
}

/** The production service, connected to a fake of the platform's native module. */
export const nativeWidget: Widget;

/** Does what the system does for a closed app: runs the headless task on Android. */
export function runSystemUpdate(): Promise<void>;

/** What the home screen displays at Date.now(). */
export function readWidget(size: 'small' | 'medium', systemScheme?: ColorScheme): DisplayedWidget;
