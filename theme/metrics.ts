export const spacingScale = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const cornerRadius = {
  sm: 8,
  tile: 12,
  field: 14,
  button: 16,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

/** Apply these as minimum heights, so that controls grow with the system font size. */
export const controlSize = { touchTarget: 44, regular: 52, tabBar: 54 } as const;

export const floatingShadow = '0 12px 32px rgba(0, 0, 0, 0.55)';
