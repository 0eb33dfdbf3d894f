import { Asset } from 'expo-asset';
import { AccessibilityInfo, Dimensions } from 'react-native';

import logoImage from 'assets/brand/logo.png';
import type { Services } from 'src/services/types';
import { COLORS, type ColorToken } from 'src/theme/colors';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDialogs } from './dialogs';
import { browserFiles } from './files';
import { createSampleServices } from './sampleServices';
import './preview.css';

function defineColorVariables(): void {
  for (const token of Object.keys(COLORS.light) as ColorToken[]) {
    const color = `light-dark(${COLORS.light[token]}, ${COLORS.dark[token]})`;
    document.documentElement.style.setProperty(`--${token}`, color);
  }
}

/** A browser has no font scale, so the large-text screenshots supply one through sessionStorage. */
function applyFontScale(): void {
  Dimensions.get('window').fontScale = Number(sessionStorage.getItem('fontScale') ?? 1);
}

/** Styles the page and returns stand-ins for the services that a browser lacks. */
export function setUpBrowser(): Partial<Services> {
  document.head.append(
    Object.assign(document.createElement('link'), {
      rel: 'icon',
      href: Asset.fromModule(logoImage).uri,
    }),
  );
  defineColorVariables();
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  // react-native-web implements only the variant without options.
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
  const sampleName = new URLSearchParams(location.search).get('sample');
  return {
    DatePicker: BrowserDatePicker,
    dialogs: browserDialogs,
    files: browserFiles,
    playHaptic: () => Promise.resolve(),
    setKeepAwake: () => Promise.resolve(),
    openUrl: url => Promise.reject(new Error(`The preview cannot open url "${url}".`)),
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
    ...(sampleName !== null && createSampleServices(sampleName)),
  };
}
