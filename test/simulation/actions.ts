import { range } from 'lodash';

import { ApiError } from '@/api/apiError';
import { readAccount } from '@/database/account';
import { readRegistration } from '@/database/registrations/readRegistrations';
import { writeSettings } from '@/database/settings';
import {
  adoptQueuedRegistrations,
  queueRegistration,
  requeueFailedItems,
} from '@/database/sync/uploadQueue';
import { EditBlockedError } from '@/domain/editability';
import { createDraftSession } from '@/services/drafts/draftSession';
import { openDraft } from '@/services/drafts/openDraft';
import { deleteRegistration } from '@/services/registrations';
import { deleteUnsentMeasurement, MeasurementLockedError } from '@/services/remeasurements';
import { NoSessionError } from '@/services/session';
import { signIn } from '@/services/signIn';
import { signOut } from '@/services/signOut';
import { withdrawRegistration } from '@/services/withdrawRegistration';

import { buildAreaRegistration, buildPlantLocation, buildSingleRegistration } from '../builders';
import { saveQueuedRegistration, saveQueuedRemeasurement } from '../support/queuedItems';
import type { AppProcess, SimulatedPhone } from './simulatedPhone';
import type { SavedItem, World } from './world';

interface ActionContext extends World {
  phone: SimulatedPhone;
  app: AppProcess;
  /** The account on the phone when the action starts. */
  userId: string | null;
}

type Action = (context: ActionContext) => unknown;

const CLOCK_TIMES = ['2010-01-01', '2026-06-15', '2026-06-16', '2999-01-01'];

async function pickId({ app, random }: ActionContext, sql: string): Promise<string | undefined> {
  const rows = await app.database.selectRows<{ id: string }>(sql);
  return rows[random.pickInteger(0, rows.length - 1)]?.id;
}

const saveRegistration: Action = async ({ app, items, members, phone, random, userId }) => {
  const status = random.pickItem(['pending', 'pending', 'pending', 'local'] as const);
  const keepLocal = status === 'local' && random.pickItem([true, false]);
  const plantLocations = range(random.pickInteger(1, 2)).map(() => buildPlantLocation());
  const build = plantLocations.length === 1 ? buildSingleRegistration : buildAreaRegistration;
  const projectId = members.find(({ id }) => id === userId)?.projectId ?? null;
  const photoCount = random.pickItem([0, 0, 1]);

  const record = build({ status, keepLocal, plantLocations, projectId });
  const { id } = await saveQueuedRegistration(app, { ...record, photoCount });
  items.push({
    id,
    registrationId: id,
    phone,
    userId,
    photoCount: photoCount * plantLocations.length,
    expectation: keepLocal ? 'keptLocal' : 'stored',
  });
};

const saveRemeasurement: Action = async (context) => {
  const { app, items, phone, random, userId } = context;
  const registrationId = await pickId(context, 'SELECT id FROM visible_registrations');
  const registration = registrationId && (await readRegistration(app.database, registrationId));
  if (!registration) return;
  const photoCount = random.pickItem([0, 0, 1]);

  const id = await saveQueuedRemeasurement(app, registration, { photoCount }).catch(
    async (error: unknown) => {
      // A download can remove a withdrawn registration between the read and the save.
      if (await readRegistration(app.database, registrationId)) throw error;
    },
  );
  const expectation = registration.keepLocal ? 'keptLocal' : 'stored';
  if (id) items.push({ id, registrationId, phone, userId, photoCount, expectation });
};

/** A deletion that the app accepts must leave nothing on the server; a refused one loses nothing. */
const deleteUnsentItem: Action = async (context) => {
  const { app, items, phone, random } = context;
  const isRegistration = random.pickItem([true, false]);
  const view = isRegistration ? 'visible_registrations' : 'visible_measurements';
  const id = await pickId(
    context,
    `SELECT id FROM ${view} WHERE status NOT IN ('initial', 'uploaded')`,
  );
  if (!id) return;
  await (isRegistration ? deleteRegistration : deleteUnsentMeasurement)(app, id).then(
    () => setExpectation('deleted'),
    (error: unknown) => {
      if (app.isKilled()) setExpectation('deletable');
      throw error;
    },
  );

  function setExpectation(expectation: SavedItem['expectation']): void {
    for (const item of items) {
      const isAffected = item.phone === phone && [item.id, item.registrationId].includes(id!);
      if (isAffected && item.expectation !== 'deleted') item.expectation = expectation;
    }
  }
};

const signOutAndDelete: Action = async ({ app, items, phone, userId }) => {
  const rows = await app.database.selectRows<{ id: string }>(
    `SELECT id FROM registrations WHERE owner_id = ?1 AND platform_id IS NULL
     UNION SELECT id FROM measurements WHERE owner_id = ?1`,
    [userId],
  );
  for (const item of items.filter((candidate) => candidate.phone === phone)) {
    const isAffected = rows.some(({ id }) => id === item.id || id === item.registrationId);
    if (isAffected && item.expectation !== 'deleted') item.expectation = 'deletable';
  }
  await signOut(app, 'delete');
};

const uploadRegistration: Action = async (context) => {
  const { database, sync } = context.app;
  const id = await pickId(
    context,
    'SELECT id FROM visible_registrations WHERE platform_id IS NULL',
  );
  if (!id) return;
  await database.runTransaction(['registrations'], (transaction) =>
    queueRegistration(transaction, id),
  );
  void sync.uploadNow(id);
};

/** Changes the content, so the server would refuse it if it held the earlier version. */
const editRegistration: Action = async (context) => {
  const { app, random } = context;
  const registrationId = await pickId(
    context,
    'SELECT id FROM visible_registrations WHERE platform_id IS NULL',
  );
  if (!registrationId) return;
  const session = createDraftSession(app, await openDraft(app, { registrationId }));
  session.updateDraft({ plantDate: `2009-04-${random.pickInteger(10, 28)}` });
  await session.saveRegistration('pending');
};

const withdrawOwnRegistration: Action = async (context) => {
  const id = await pickId(
    context,
    'SELECT id FROM visible_registrations WHERE author_id = owner_id',
  );
  if (id) await withdrawRegistration(context.app, id);
};

const resumeSession: Action = async ({ app, members, random, userId }) => {
  if ((await readAccount(app.database))?.hasToken) return;
  await signIn(app, members.find(({ id }) => id === userId) ?? random.pickItem(members));
};

const setWifiOnly: Action = ({ app, random }) =>
  app.database.runTransaction(['settings'], (transaction) =>
    writeSettings(transaction, { wifiOnly: random.pickItem([true, false]) }),
  );

/** Each action with its relative frequency. */
const WEIGHTED_ACTIONS: [number, Action][] = [
  [10, saveRegistration],
  [10, saveRemeasurement],
  [3, deleteUnsentItem],
  [2, uploadRegistration],
  [3, editRegistration],
  [2, withdrawOwnRegistration],
  [5, resumeSession],
  [2, ({ app, members, random }) => signIn(app, random.pickItem(members))],
  [2, ({ app }) => signOut(app, 'keep')],
  [1, signOutAndDelete],
  [2, ({ app }) => app.database.runTransaction(['registrations'], adoptQueuedRegistrations)],
  [3, ({ app }) => app.database.runTransaction(['registrations'], requeueFailedItems)],
  [1, setWifiOnly],
  [
    2,
    ({ app, random }) =>
      app.device.network.setConnectionType(random.pickItem(['none', 'cellular', 'wifi', 'wifi'])),
  ],
  [3, ({ app, random }) => app.device.clock.advanceTime(random.pickInteger(1, 31) * 60_000)],
  [2, ({ app, random }) => app.device.clock.setTime(Date.parse(random.pickItem(CLOCK_TIMES)))],
  [2, ({ network }) => network.deliverDelayedRequests()],
];

const ACTIONS = WEIGHTED_ACTIONS.flatMap(([weight, action]) => range(weight).map(() => action));

/** The failures that the app shows to its user. */
const EXPECTED_ERRORS = [ApiError, NoSessionError, EditBlockedError, MeasurementLockedError];

async function recordVisibleRows({ app, observations }: ActionContext): Promise<void> {
  const rows = await app.database.selectRows<{ id: string; isUnsent: number; viewerId: string }>(
    `SELECT *, (SELECT user_id FROM account) AS viewerId FROM (
       SELECT id, platform_id IS NULL AS isUnsent FROM visible_registrations
       UNION ALL SELECT id, 1 FROM visible_measurements WHERE status NOT IN ('initial', 'uploaded')
       UNION ALL SELECT id, 0 FROM projects
     )`,
  );
  observations.push(...rows.map((row) => ({ ...row, isUnsent: row.isUnsent === 1 })));
}

/** Runs one random action on `phone`, which a scheduled kill can interrupt at any statement. */
export async function runRandomAction(world: World, phone: SimulatedPhone): Promise<void> {
  const app = await phone.getApp();
  const action = world.random.pickItem(ACTIONS);
  try {
    const userId = (await readAccount(app.database))?.userId ?? null;
    const context = { ...world, phone, app, userId };
    await action(context);
    await recordVisibleRows(context);
  } catch (error) {
    if (!app.isKilled() && !EXPECTED_ERRORS.some((type) => error instanceof type)) throw error;
  }
}
