import { beforeEach, describe, expect, it } from 'vitest';

import { seedRegistrations, TREES_PER_REGISTRATION } from '../bench/seed.ts';
import type { FeedPage } from '../src/schemas/changeFeed.ts';
import {
  buildFieldValue,
  buildPlantedArea,
  buildRemeasurement,
  buildSingleTree,
  buildTree,
  PRUNUS_ID,
} from './support/builders.ts';
import {
  createMember,
  insertTestProject,
  insertTestSpecies,
  type TestMember,
} from './support/fixtures.ts';
import { waitForBlockedStatement } from './support/locks.ts';
import { fetchFeedPage, postMeasurements, uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const otherServer = await startTestServer();
await insertTestSpecies(server.context);
let member: TestMember;
beforeEach(async () => {
  member = await createMember(server);
});

async function fetchAllPages(firstCursor?: string): Promise<FeedPage[]> {
  const page = await fetchFeedPage(member, firstCursor);
  return page.nextCursor ? [page, ...(await fetchAllPages(page.nextCursor))] : [page];
}

function listIds(pages: FeedPage[]): string[] {
  return pages.flatMap((page) => page.items).map((item) => item.id);
}

/** Starts a colleague's upload, which inserts its rows and then waits on its author's row lock. */
async function startUncommittedUpload(upload: object): Promise<{ commit: () => Promise<void> }> {
  const { pool } = server.context;
  const colleague = await createMember(server, member.organization);
  const blocker = await pool.connect();
  await blocker.query('BEGIN');
  await blocker.query('SELECT FROM users WHERE id = $1 FOR UPDATE', [colleague.userId]);
  const receipt = uploadTestRegistration(colleague, upload);
  await waitForBlockedStatement(pool);

  async function commit(): Promise<void> {
    await blocker.query('COMMIT');
    blocker.release();
    await receipt;
  }
  return { commit };
}

describe('GET /registrations', () => {
  it('is empty for a new organization', async () => {
    const page = await fetchFeedPage(member);

    expect(page).toMatchObject({
      items: [],
      nextCursor: null,
      resumeCursor: '0',
      remainingCount: 0,
    });
  });

  it('returns only the changes after the cursor, in upload order', async () => {
    await uploadTestRegistration(member, buildSingleTree());
    const { resumeCursor } = await fetchFeedPage(member);
    const uploads = [buildSingleTree(), buildPlantedArea(), buildSingleTree()];
    for (const upload of uploads) await uploadTestRegistration(member, upload);

    const pages = await fetchAllPages(resumeCursor);

    expect(listIds(pages)).toEqual(uploads.map((upload) => upload.id));
  });

  it('delivers a registration again after a remeasurement', async () => {
    const tree = buildTree();
    const upload = buildPlantedArea({ plantLocations: [tree] });
    await uploadTestRegistration(member, upload);
    const { resumeCursor } = await fetchFeedPage(member);

    await postMeasurements(member, [buildRemeasurement(tree.id)]);

    expect(listIds(await fetchAllPages(resumeCursor))).toEqual([upload.id]);
  });

  it('delivers a transaction that commits after a later one was read', async () => {
    const [lateUpload, earlyUpload] = [buildSingleTree(), buildSingleTree()];
    const lateTransaction = await startUncommittedUpload(lateUpload);
    await uploadTestRegistration(member, earlyUpload);
    const firstPage = await fetchFeedPage(member);

    await lateTransaction.commit();

    expect(listIds([firstPage])).toEqual([earlyUpload.id]);
    expect(listIds(await fetchAllPages(firstPage.resumeCursor))).toEqual([lateUpload.id]);
  });

  it('delivers every upload to readers that poll during the uploads', async () => {
    const uploads = Array.from({ length: 60 }, () => buildSingleTree());
    let isUploading = true;
    async function pollIds(cursor?: string): Promise<string[]> {
      const isLastPoll = !isUploading;
      const page = await fetchFeedPage(member, cursor);
      return [...listIds([page]), ...(isLastPoll ? [] : await pollIds(page.resumeCursor))];
    }

    const readers = [pollIds(), pollIds(), pollIds()];
    await Promise.all(uploads.map((upload) => uploadTestRegistration(member, upload)));
    isUploading = false;

    const expectedIds = uploads.map((upload) => upload.id).sort();
    for (const ids of await Promise.all(readers)) expect(ids.sort()).toEqual(expectedIds);
  });

  it('delivers new changes to a cursor that is newer than a restored backup', async () => {
    await uploadTestRegistration(member, buildSingleTree());
    const { resumeCursor } = await fetchFeedPage(member);
    await server.context.pool.query('UPDATE organizations SET feed_position = 0');
    await server.context.pool.query('DELETE FROM registration_changes');
    const upload = buildSingleTree();

    await uploadTestRegistration(member, upload);

    expect(listIds(await fetchAllPages(resumeCursor))).toEqual([upload.id]);
  });

  it('keeps its databaseEpoch through uploads', async () => {
    const { databaseEpoch } = await fetchFeedPage(member);

    await uploadTestRegistration(member, buildSingleTree());

    expect(await fetchFeedPage(member)).toMatchObject({ databaseEpoch });
  });

  it('has another databaseEpoch in another database of the same cluster', async () => {
    const otherPage = await fetchFeedPage(await createMember(otherServer));

    expect((await fetchFeedPage(member)).databaseEpoch).not.toBe(otherPage.databaseEpoch);
  });

  it('pages by item count and reports the remainder', async () => {
    const { projectId, siteId } = await insertTestProject(server.context, member.organizationId);
    await seedRegistrations(server.context.pool, {
      organizationId: member.organizationId,
      authorId: member.userId,
      projectId,
      siteIds: [siteId],
      speciesIds: [PRUNUS_ID],
      treeCount: 600 * TREES_PER_REGISTRATION,
    });

    const pages = await fetchAllPages();

    expect(pages.map((page) => page.remainingCount)).toEqual([350, 100, 0]);
    expect(new Set(listIds(pages)).size).toBe(600);
  });

  it('ends a page early when its registrations are large', async () => {
    const fieldValues = Array(200).fill(buildFieldValue({ value: 'x'.repeat(5000) }));
    for (let index = 0; index < 5; index++) {
      await uploadTestRegistration(member, buildSingleTree({ fieldValues }));
    }

    const pages = await fetchAllPages();

    expect(pages.map((page) => page.items.length)).toEqual([4, 1]);
  });

  it.each(['abc', '-1', '1e3', '9'.repeat(30)])('refuses the cursor %s', async (cursor) => {
    const response = await member.request.get('/registrations').query({ cursor });

    expect(response.status).toBe(400);
    expect(response.body.error).toMatchObject({ code: 'invalid_cursor', field: 'cursor' });
  });
});

describe('DELETE /registrations/{id}', () => {
  it("replaces the author's registration in the feed with a withdrawal", async () => {
    const upload = buildSingleTree();
    await uploadTestRegistration(member, upload);
    const { resumeCursor } = await fetchFeedPage(member);

    await member.request.delete(`/registrations/${upload.id}`).expect(204);

    const { items } = await fetchFeedPage(member, resumeCursor);
    expect(items).toEqual([{ id: upload.id, withdrawn: true }]);
  });

  it('changes nothing when the withdrawal or the upload is repeated', async () => {
    const upload = buildSingleTree();
    await uploadTestRegistration(member, upload);
    await member.request.delete(`/registrations/${upload.id}`);
    const { resumeCursor } = await fetchFeedPage(member);

    await member.request.delete(`/registrations/${upload.id}`).expect(204);
    await uploadTestRegistration(member, upload);

    expect((await fetchFeedPage(member, resumeCursor)).items).toEqual([]);
  });

  it('refuses a colleague of the author', async () => {
    const upload = buildSingleTree();
    await uploadTestRegistration(member, upload);
    const colleague = await createMember(server, member.organization);

    const response = await colleague.request.delete(`/registrations/${upload.id}`);

    expect(response.status).toBe(403);
    expect(response.body.error.code).toBe('not_author');
  });
});
