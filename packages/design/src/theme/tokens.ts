export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = {
  small: 6,
  control: 10,
  card: 14,
  bubble: 18,
  sheet: 22,
  pill: 999,
} as const;

export const sizes = { border: 1, touchTarget: 44, maxContentWidth: 720 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;
