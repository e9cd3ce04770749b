/** `point` and `tree` belong to a single tree; `polygon` to `samples` belong to an area. */
export const FLOW_STEPS = [
  'start',
  'point',
  'tree',
  'polygon',
  'planted',
  'samples',
  'form',
  'review',
] as const;
export type FlowStep = (typeof FLOW_STEPS)[number];
