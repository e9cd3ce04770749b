/** Values for the `boxShadow` style. */
export const shadows = {
  raised: '0 1px 3px rgba(10, 22, 12, 0.16)',
  floating: '0 3px 12px rgba(10, 22, 12, 0.2)',
} as const;
