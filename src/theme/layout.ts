export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const radii = { marker: 8, input: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  tabBar: 64,
  maxDialogWidth: 420,
  maxFormWidth: 560,
  maxReadingWidth: 720,
  maxPageWidth: 1040,
};

export const breakpoints = { medium: 600, wide: 900 };

export const durationsMs = { fade: 120, tab: 200, sheet: 240, flip: 300, score: 700 };
