export const sizes = {
  /** The height of inputs and buttons. */
  control: 54,
  touchTarget: 48,
  floatingAction: 60,
} as const;
