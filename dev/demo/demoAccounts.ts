export const DEMO_ORGANIZATION = { slug: 'demo', name: 'Demo Restoration Trust' };

/** Two members, so that one phone can plant and another can remeasure. */
export const DEMO_ACCOUNTS = [
  { email: 'planter@example.org', password: 'rootmark-demo' },
  { email: 'monitor@example.org', password: 'rootmark-demo' },
] as const;
