import { vi } from 'vitest';

import type { Pool } from '../../src/db/pool.ts';

/** Resolves when one statement in the pool's database waits for a lock. */
export async function waitForBlockedStatement(pool: Pool): Promise<void> {
  await vi.waitUntil(async () => {
    const { rowCount } = await pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount === 1;
  }, 30_000);
}
