import { calculateBounds, getBoundsCenter } from '@common/geometry.ts';
import type { Position } from '@common/types.ts';

import { findSiteAtPoint, type Project } from '../project';
import type { RegistrationDraft } from './registrationDraft';

function findDraftCenter({ type, singleTree, polygon }: RegistrationDraft): Position | null {
  if (type === 'single') return singleTree.point;
  return polygon.length > 0 ? getBoundsCenter(calculateBounds(polygon)) : null;
}

/** Selects the site that contains the draft's location, unless the user has made a choice. */
export function selectContainingSite(
  draft: RegistrationDraft,
  projects: Project[],
): RegistrationDraft {
  const center = findDraftCenter(draft);
  if (draft.isProjectChosen || center === null) return draft;
  const site = findSiteAtPoint(projects, center);
  return { ...draft, projectId: site?.projectId ?? null, siteId: site?.id ?? null };
}
