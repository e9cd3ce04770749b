/** The sums over the saved registrations of one project and site. A null ID stands for none. */
export interface SiteTotals {
  projectId: string | null;
  siteId: string | null;
  treeCount: number;
  areaM2: number;
}
