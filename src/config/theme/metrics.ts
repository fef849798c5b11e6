export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { photo: 12, field: 16, card: 20, sheet: 24, pill: 999 } as const;

export const PAGE_MARGIN = 20;
export const BORDER_WIDTH = 2;
export const MIN_TARGET_SIZE = 44;
export const TRANSITION_MS = 240;
