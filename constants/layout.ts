export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { small: 8, card: 16, largeCard: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Caps the width of the content on tablets. */
export const MAX_CONTENT_WIDTH = 632;
