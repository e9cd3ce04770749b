import type { Organization } from '../db/organizations.ts';
import type { NamedRow } from '../db/reports/subjects.ts';
import type { Period } from '../reports/types.ts';

export interface PageLink {
  href: string;
  name: string;
}

export function createOrganizationLink({ slug, name }: Organization): PageLink {
  return { href: `/o/${slug}`, name };
}

export function createProjectLink({ id, name }: NamedRow): PageLink {
  return { href: `/p/${id}`, name };
}

export function createPhotoUrl(photoId: string): string {
  return `/public/photos/${photoId}`;
}

/** Omits undefined values. Returns an empty string when none remains. */
export function formatQuery(values: Period & { page?: string }): string {
  const query = new URLSearchParams(Object.entries(values).filter(([, value]) => value));
  return query.size > 0 ? `?${query}` : '';
}
