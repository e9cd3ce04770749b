import { xor } from 'lodash';

import { readAccount } from '@/database/account';

import type { SimulatedPhone } from './simulatedPhone';
import type { SavedItem, World } from './world';

/** A registration or remeasurement in PostgreSQL. */
interface ServerRow {
  id: string;
  organizationId: string;
  platformId: string;
  isWithdrawn: boolean;
  photoCount: number;
}

const SERVER_ROWS_SQL = `
  SELECT CASE WHEN is_initial THEN registration.id ELSE measurement.id END AS id,
    organization_id AS "organizationId", platform_id AS "platformId",
    withdrawn_at IS NOT NULL AS "isWithdrawn", count(photo_id)::integer AS "photoCount"
  FROM registrations AS registration
  JOIN plant_locations AS tree ON tree.registration_id = registration.id
  JOIN measurements AS measurement ON measurement.plant_location_id = tree.id
  LEFT JOIN measurement_photos ON measurement_id = measurement.id
  WHERE organization_id = ANY($1) GROUP BY 1, 2, 3, 4`;

async function readServerRows({ server, members }: World): Promise<ServerRow[]> {
  const organizationIds = members.map(({ organizationId }) => organizationId);
  return (await server.pool.query<ServerRow>(SERVER_ROWS_SQL, [organizationIds])).rows;
}

async function selectPhoneRows<Row>(phone: SimulatedPhone, sql: string): Promise<Row[]> {
  return (await phone.getApp()).database.selectRows<Row>(sql);
}

function getOrganizationId({ members }: World, userId: string | null): string | undefined {
  return members.find(({ id }) => id === userId)?.organizationId;
}

/** After a download, each phone holds exactly its organization's records and platform IDs. */
export async function findDisagreements(world: World): Promise<string[]> {
  const serverRows = await readServerRows(world);
  const describeRow = ({ id, platformId }: Pick<ServerRow, 'id' | 'platformId'>) =>
    `${id} of ${platformId}`;
  const violations: string[] = [];

  for (const [index, phone] of world.phones.entries()) {
    const app = await phone.getApp();
    await app.sync.downloadNow();
    const account = await readAccount(app.database);
    const expectedRows = serverRows.filter(
      (row) => row.organizationId === account?.organizationId && !row.isWithdrawn,
    );
    const actualRows = await app.database.selectRows<ServerRow>(
      `SELECT id, platform_id AS platformId FROM visible_registrations WHERE platform_id NOT NULL
       UNION ALL
       SELECT measurement.id, platform_id FROM visible_measurements AS measurement
       JOIN visible_registrations AS registration ON registration.id = registration_id
       WHERE measurement.status = 'uploaded'`,
    );
    for (const row of xor(expectedRows.map(describeRow), actualRows.map(describeRow))) {
      violations.push(`Phone ${index} and the server disagree on ${row}`);
    }
  }
  return violations;
}

async function findItemViolation(
  world: World,
  item: SavedItem,
  serverRows: ServerRow[],
): Promise<string | null> {
  const serverRow = serverRows.find(({ id }) => id === item.id);
  if (item.expectation === 'deletable') return null;
  if (item.expectation === 'deleted') return serverRow ? 'was deleted but is on the server' : null;
  if (serverRow) return serverRow.photoCount < item.photoCount ? 'lost a photo' : null;

  const [phoneRow] = await selectPhoneRows<{ status: string; errorCode: string | null }>(
    item.phone,
    `SELECT status, errorCode FROM (
       SELECT id, status, error_code AS errorCode FROM registrations
       UNION ALL SELECT id, status, error_code FROM measurements
     ) WHERE id = '${item.id}'`,
  );
  if (!phoneRow) return 'is lost';
  if (item.expectation === 'keptLocal') return null;

  // A remeasurement stays flagged when its registration is withdrawn or went to another organization.
  const parent = serverRows.find(({ id }) => id === item.registrationId);
  const isParentGone =
    parent &&
    (parent.isWithdrawn || parent.organizationId !== getOrganizationId(world, item.userId));
  if (isParentGone && phoneRow.status === 'error') return null;
  return `is stuck as ${phoneRow.status} (${phoneRow.errorCode})`;
}

async function findLeakedUploads({ items, network, phones }: World): Promise<string[]> {
  const listUploads = (id: string) => network.uploads.filter(({ body }) => body.includes(id));
  const localIds = items.filter((item) => item.expectation === 'keptLocal').map(({ id }) => id);
  for (const phone of phones) {
    const photos = await selectPhoneRows<{ id: string }>(
      phone,
      'SELECT id FROM photos WHERE registration_id IN (SELECT id FROM registrations WHERE keep_local)',
    );
    localIds.push(...photos.map(({ id }) => id));
  }
  return [
    ...localIds.filter((id) => listUploads(id).length > 0).map((id) => `keepLocal ${id} was sent`),
    ...items
      .filter(({ id, userId }) => userId && listUploads(id).some((sent) => sent.userId !== userId))
      .map(({ id }) => `${id} was sent as another account`),
  ];
}

function findLeakedViews(world: World, serverRows: ServerRow[]): string[] {
  return world.observations
    .filter(({ id, isUnsent, viewerId }) => {
      if (isUnsent) {
        const authorId = world.items.find((item) => item.id === id)?.userId;
        return authorId && authorId !== viewerId;
      }
      const owner =
        serverRows.find((row) => row.id === id) ??
        world.members.find(({ projectId }) => projectId === id);
      return !owner || owner.organizationId !== getOrganizationId(world, viewerId);
    })
    .map(({ id, viewerId }) => `${id} was visible to account ${viewerId}`);
}

/** Every saved item exists exactly once, and none was sent or shown where it must not be. */
export async function findViolations(world: World): Promise<string[]> {
  const serverRows = await readServerRows(world);
  const violations = serverRows
    .filter((row) => !world.items.some(({ id }) => id === row.id))
    .map(({ id }) => `${id} is a duplicate: no phone saved it`);
  for (const item of world.items) {
    const violation = await findItemViolation(world, item, serverRows);
    if (violation) violations.push(`${item.id} ${violation}`);
  }
  return [
    ...violations,
    ...(await findLeakedUploads(world)),
    ...findLeakedViews(world, serverRows),
  ];
}
