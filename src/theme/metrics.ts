export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export type Spacing = keyof typeof spacing;

export const radii = {button: 12, card: 18, header: 24, pill: 999};

export const sizes = {
  touchTarget: 44,
  field: 46,
  header: 52,
  maximumContentWidth: 720,
};
