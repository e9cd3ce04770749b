import type { Position } from '@common/types.ts';

import type { PlantLocationRecord, RegistrationRecord } from '@/domain/registrationRecord';
import { callWithSession } from '@/services/session';
import { signIn } from '@/services/signIn';
import { downloadProjects } from '@/sync/download/downloadProjects';

import {
  GREVILLEA,
  PRUNUS,
  buildAreaRegistration,
  buildFieldValue,
  buildSingleRegistration,
  seedRegistrations,
} from '../../test/builders';
import { FAKE_ACCOUNTS, FAKE_SITES } from '../../test/fakes/server';
import { buildRemeasuredTree, buildRemeasurement } from '../../test/monitoringBuilders';
import type { Phone } from '../../test/support/browser/phone';
import type { TestContext } from '../../test/support/testContext';

// What the monitoring, report and data scenes share.

/** The scenes run on 2026-06-15. */
const PLANT_DATE = '2025-04-12';

/** Hundredths of the way across the square at 36.8, -1.3. */
const toPoint = (x: number, y: number): Position => [36.8 + x / 1e5, -1.3 + y / 1e5];

function buildSample(index: number, isVisitedToday = false): PlantLocationRecord {
  const isDead = index % 5 === 3;
  const tree = buildRemeasuredTree(
    [
      buildRemeasurement('2025-10-14', (72 + index * 2) / 100),
      buildRemeasurement('2026-04-10', isDead ? 'drought' : (120 + index * 3) / 100),
      ...(isVisitedToday
        ? [buildRemeasurement('2026-06-15', isDead ? 'drought' : 1.52, { status: 'pending' })]
        : []),
    ],
    {
      tag: `A-${101 + index}`,
      platformId: `RM-7K4Q2M-${index + 1}`,
      speciesId: index % 3 === 2 ? GREVILLEA.id : PRUNUS.id,
      point: toPoint(24 + ((index * 37) % 80), 18 + ((index * index * 17) % 59)),
    },
  );
  Object.assign(tree.measurements[0] ?? {}, {
    visitDate: PLANT_DATE,
    takenAt: `${PLANT_DATE}T09:00:00.000Z`,
  });
  return tree;
}

export function buildArea(
  visitedCount = 0,
  overrides: Partial<RegistrationRecord> = {},
): RegistrationRecord {
  return buildAreaRegistration({
    status: 'uploaded',
    platformId: 'RM-7K4Q2M',
    projectId: FAKE_SITES.northRidge.projectId,
    siteId: FAKE_SITES.northRidge.id,
    plantDate: PLANT_DATE,
    polygon: [toPoint(10, 12), toPoint(98, 0), toPoint(132, 54), toPoint(84, 100), toPoint(0, 80)],
    plantedSpecies: [
      { speciesId: PRUNUS.id, speciesName: null, treeCount: 700 },
      { speciesId: GREVILLEA.id, speciesName: null, treeCount: 380 },
      { speciesId: null, speciesName: 'Mukinduri', treeCount: 120 },
    ],
    plantLocations: Array.from({ length: 12 }, (_, index) =>
      buildSample(index, index < visitedCount),
    ),
    fieldValues: [
      buildFieldValue(),
      buildFieldValue({ label: 'Landowner', value: 'Parcel 12 cooperative', isPrivate: true }),
    ],
    ...overrides,
  });
}

export const SINGLE_TREE = buildSingleRegistration({
  status: 'pending',
  plantDate: PLANT_DATE,
  plantLocations: [{ ...buildSample(0, true), platformId: null }],
});

/** Signs in, stores `records`, and leaves the phone offline beside the area. */
export async function seedAccount(
  context: TestContext,
  records: RegistrationRecord[],
): Promise<void> {
  await signIn(context, FAKE_ACCOUNTS.planter);
  await callWithSession(context, (session) => downloadProjects({ ...context, session }));
  await seedRegistrations(context.database, records);
  context.device.network.setConnectionType('none');
  context.device.location.setPosition(toPoint(4, 50));
}

export type SceneAction = (phone: Phone) => Promise<unknown>;

export function pressButton(name: string | RegExp): SceneAction {
  return ({ page }) => page.getByRole('button', { name }).first().click();
}

export function scrollToText(text: string): SceneAction {
  return ({ page }) =>
    page
      .getByText(text, { exact: true })
      .first()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Makes every query of `tableName` fail. */
export function dropTable(tableName: string): (context: TestContext) => Promise<void> {
  return ({ database }) =>
    database.runTransaction([], (writer) => writer.executeScript(`DROP TABLE ${tableName}`));
}
