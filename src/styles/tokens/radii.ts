export const radii = { sm: 10, md: 14, lg: 16, xl: 24, pill: 999 } as const;
