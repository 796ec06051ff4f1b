export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const radii = { tile: 12, card: 16, sheet: 24, pill: 999 };

export const CONTROL_HEIGHT = 52;
export const TOUCH_TARGET_SIZE = 44;

/** Grows one line of text to a full touch target without changing the layout. */
export const inlineTouchTarget = { paddingVertical: spacing.md, marginVertical: -spacing.md };
