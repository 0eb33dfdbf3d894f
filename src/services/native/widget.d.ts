import type { Widget } from '../types';

export const nativeWidget: Widget;

/** Call at module scope: Android starts the bundle without the app to update a widget. */
export function registerWidget(): void;
