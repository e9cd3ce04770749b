import type { UsedTag } from '@/domain/input/tags';

import type { Reader } from '../database';

const REGISTRATION_COUNT = 50;

/** The tags of the latest registrations other than `excludedId`, newest first. */
export async function readRecentTags(reader: Reader, excludedId: string): Promise<UsedTag[]> {
  const rows = await reader.selectRows<{ tag: string; isOwn: number }>(
    `SELECT tag, author_id IS NULL OR author_id IS (SELECT user_id FROM account) AS isOwn FROM (
       SELECT id, author_id, created_at FROM visible_registrations WHERE id != ?
       ORDER BY created_at DESC, id DESC LIMIT ${REGISTRATION_COUNT}
     ) AS recent
     CROSS JOIN plant_locations ON registration_id = recent.id
     WHERE tag IS NOT NULL ORDER BY recent.created_at DESC, position DESC`,
    [excludedId],
  );
  return rows.map(({ tag, isOwn }) => ({ tag, isOwn: isOwn === 1 }));
}
