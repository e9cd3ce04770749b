/** `point` and `tree` belong to a single tree; `polygon` to `samples` belong to an area. */
export type FlowStep =
  'start' | 'point' | 'tree' | 'polygon' | 'planted' | 'samples' | 'form' | 'review';
