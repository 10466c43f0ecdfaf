export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADIUS = { small: 8, button: 15, card: 22, round: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const SHADOWS = {
  card: '0 1px 2px rgba(22, 33, 31, 0.06)',
  floating: '0 6px 16px rgba(14, 20, 19, 0.22)',
} as const;
