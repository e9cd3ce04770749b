import { describe, expect, it } from 'vitest';

import type { SpeciesPage } from '../src/schemas/species.ts';
import { loadIncludedCatalogue } from '../src/services/catalogue.ts';
import { countRows } from './support/fixtures.ts';
import { startTestServer } from './support/server.ts';

const { context, request } = await startTestServer();
await loadIncludedCatalogue(context);

async function fetchPage(query: { cursor?: string; q?: string }): Promise<SpeciesPage> {
  return (await request.get('/species').query(query).expect(200)).body;
}

async function fetchAllPages(cursor?: string): Promise<SpeciesPage[]> {
  const page = await fetchPage({ cursor });
  return page.nextCursor === null ? [page] : [page, ...(await fetchAllPages(page.nextCursor))];
}

async function searchNames(q: string): Promise<string[]> {
  return (await fetchPage({ q })).items.map(({ scientificName }) => scientificName);
}

const pages = await fetchAllPages();
const speciesCount = await countRows(context, 'species');
const resumeCursor = pages.at(-1)?.resumeCursor;

describe('GET /species?cursor=', () => {
  it('serves more than 60,000 species, each once, without a token', () => {
    const ids = pages.flatMap(({ items }) => items.map(({ id }) => id));

    expect(ids.length).toBeGreaterThan(60_000);
    expect([ids.length, new Set(ids).size]).toEqual([speciesCount, speciesCount]);
  });

  it('needs at most 25 requests', () => {
    expect(pages.length).toBeLessThanOrEqual(25);
  });

  it('counts the species after the page', () => {
    expect(pages[0]?.remainingCount).toBe(speciesCount - (pages[0]?.items.length ?? 0));
  });

  it('returns an empty page after the included catalogue is loaded again', async () => {
    await loadIncludedCatalogue(context);

    const page = await fetchPage({ cursor: resumeCursor });

    expect(page).toEqual({ items: [], nextCursor: null, resumeCursor, remainingCount: 0 });
  });

  it('starts again for a cursor from before a restored backup', async () => {
    const page = await fetchPage({ cursor: '999999999' });

    expect(page.nextCursor).toBe(pages[0]?.nextCursor);
  });

  it.each(['abc', '-1', '1e9', '9'.repeat(30)])('refuses the cursor %s', async (cursor) => {
    const { body } = await request.get('/species').query({ cursor }).expect(400);

    expect(body.error).toMatchObject({ code: 'invalid_cursor', field: 'cursor' });
  });
});

describe('GET /species?q=', () => {
  it.each([
    ['pru afr', 'Prunus africana'],
    ['PRUNUS  africana ', 'Prunus africana'],
    ['neem', 'Azadirachta indica'],
    ['uva-ursi', 'Arctostaphylos uva-ursi'],
    ['platanus x acerifolia', 'Platanus × acerifolia'],
  ])('ranks the match for "%s" first', async (q, expectedName) => {
    expect((await searchNames(q))[0]).toBe(expectedName);
  });

  it('finds a species by its abbreviated genus', async () => {
    expect(await searchNames('p. africana')).toContain('Prunus africana');
  });

  it.each(['', '%', "d'a", "zzz':* | !", '\\_%'])('finds nothing for "%s"', async (q) => {
    expect(await searchNames(q)).toEqual([]);
  });

  it('refuses a query of more than 200 characters', async () => {
    const { body } = await request.get(`/species?q=${'a'.repeat(201)}`).expect(400);

    expect(body.error.field).toBe('q');
  });
});
