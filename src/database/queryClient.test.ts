import { setImmediate as flushPromises } from 'node:timers/promises';

import { QueryObserver, type QueryClient } from '@tanstack/react-query';

import { createTestContext } from '../../test/support/testContext';
import type { Topic } from './database';
import { createQueryClient } from './queryClient';

const queryClients: QueryClient[] = [];
afterEach(() => queryClients.splice(0).forEach((queryClient) => queryClient.clear()));

/** Observes a query whose reads end only when the test calls `finishRead`. */
async function observeQuery() {
  const { database } = await createTestContext();
  const queryClient = createQueryClient(database);
  queryClients.push(queryClient);
  const resolvers: ((result: string) => void)[] = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['report'],
    queryFn: () => new Promise<string>((resolve) => resolvers.push(resolve)),
    meta: { topics: ['registrations'] },
  });
  const results = new Set<string | undefined>();
  observer.subscribe(({ data }) => results.add(data));

  return {
    observer,
    results,
    resolvers,
    async commit(topic: Topic) {
      await database.runTransaction([topic], async () => undefined);
      await flushPromises();
    },
    async finishRead(readIndex: number, result: string) {
      resolvers[readIndex]?.(result);
      await flushPromises();
    },
    getResult: () => observer.getCurrentResult().data,
  };
}

describe('createQueryClient', () => {
  it('delivers a read in flight when commits arrive during it', async () => {
    const query = await observeQuery();

    await query.commit('registrations');
    await query.finishRead(0, 'before');

    expect(query.getResult()).toBe('before');
  });

  it('reads once more for all the commits that arrived during a read', async () => {
    const query = await observeQuery();

    await query.commit('registrations');
    await query.commit('registrations');
    await query.finishRead(0, 'before');
    await query.finishRead(1, 'after');

    expect(query.getResult()).toBe('after');
    expect(query.resolvers).toHaveLength(2);
  });

  it('discards a read in flight when the account changes', async () => {
    const query = await observeQuery();

    await query.commit('account');
    await query.finishRead(0, 'previous account');
    await query.finishRead(1, 'new account');

    expect(query.getResult()).toBe('new account');
    expect(query.results).not.toContain('previous account');
  });

  it("drops a disabled query's result when the account changes", async () => {
    const query = await observeQuery();
    await query.finishRead(0, 'previous account');
    query.observer.setOptions({ ...query.observer.options, enabled: false });

    await query.commit('account');

    expect(query.getResult()).toBeUndefined();
  });

  it('reads nothing after a commit on another topic', async () => {
    const query = await observeQuery();
    await query.finishRead(0, 'result');

    await query.commit('drafts');

    expect(query.resolvers).toHaveLength(1);
  });
});
