/** A 4-point grid. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADIUS = { tile: 14, button: 18, card: 20, hero: 26, pill: 999 } as const;

export const PAGE_MARGIN = SPACING.xl;
export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 54;
