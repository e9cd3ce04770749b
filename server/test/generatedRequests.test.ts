import fc from 'fast-check';
import type { Test } from 'supertest';
import { describe, expect, it } from 'vitest';

import {
  buildFieldValue,
  buildMeasurement,
  buildPlantedArea,
  buildRemeasurement,
  buildSingleTree,
  buildTree,
} from './support/builders.ts';
import { createMember, insertTestSpecies } from './support/fixtures.ts';
import {
  createArbitrary,
  listOperations,
  EDGE_CASE_VALUES,
  type Operation,
} from './support/openApi.ts';
import { uploadTestPhoto, uploadTestRegistration } from './support/requests.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
await insertTestSpecies(server.context);
const member = await createMember(server);
const photoKeys = [await uploadTestPhoto(member)];
const storedTree = buildTree();
await uploadTestRegistration(member, buildSingleTree({ plantLocations: [storedTree] }));

function toText(value: unknown): string {
  return typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));
}

function createUrl({ path, parameters = [] }: Operation, values: unknown[]): string {
  return parameters.reduce((url, parameter, index) => {
    const text = encodeURIComponent(toText(values[index]));
    return parameter.in === 'path'
      ? url.replace(`{${parameter.name}}`, text)
      : `${url}&${parameter.name}=${text}`;
  }, `${path}?`);
}

function attachBody(request: Test, contentType: string | undefined, body: unknown): Test {
  if (contentType === undefined) return request;
  if (contentType === 'application/json') return request.type('json').send(JSON.stringify(body));
  const { id, photo } = Object(body);
  return request.field('id', toText(id)).attach('photo', Buffer.from(toText(photo)), 'photo.jpg');
}

/** The path of every property and array item, at any depth. */
function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(value: unknown, [key, ...rest]: string[], replacement: unknown): unknown {
  if (key === undefined) return replacement;
  const copy = structuredClone(value) as Record<string, unknown>;
  copy[key] = replaceAtPath(copy[key], rest, replacement);
  return copy;
}

function buildCompleteArea(): object {
  const measurements = [buildMeasurement({ photoKeys, visitDate: '2025-04-12', deathCause: null })];
  const tree = buildTree({ accuracyM: 4, speciesId: null, speciesName: 'Mukinduri', measurements });
  return buildPlantedArea({ plantLocations: [tree], fieldValues: [buildFieldValue()] });
}

function buildCompleteBatch(): object {
  const details = { photoKeys, visitDate: '2025-10-12', deathCause: null };
  return { measurements: [buildRemeasurement(storedTree.id, details)] };
}

describe('requests generated from openapi.json', () => {
  it.each(listOperations())('never get a 5xx from $method $path', async (operation) => {
    const { request } = await createMember(server);
    const [contentType, media] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
    const parameters = (operation.parameters ?? []).map(({ schema }) => createArbitrary(schema));
    const property = fc.asyncProperty(
      fc.tuple(...parameters),
      createArbitrary(media?.schema ?? {}),
      async (values, body) => {
        const url = createUrl(operation, values);
        const response = await attachBody(request[operation.method](url), contentType, body);
        expect(response.status, response.text).toBeLessThan(500);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe('a valid body with one edge-case value', () => {
  it.each([
    ['/registrations', buildCompleteArea],
    ['/measurements', buildCompleteBatch],
  ])('never gets a 5xx from POST %s', async (route, buildBody) => {
    await member.request.post(route).send(buildBody()).expect(200);

    for (const path of listPaths(buildBody())) {
      const requests = EDGE_CASE_VALUES.map(async (value) => {
        const body = replaceAtPath(buildBody(), path, value) as object;
        const { status } = await member.request.post(route).send(body);
        expect(status, `${path.join('.')} = ${JSON.stringify(value)}`).toBeLessThan(500);
      });
      await Promise.all(requests);
    }
  });
});

describe('a malformed request', () => {
  it.each([
    ['truncated JSON', '{"id":', {}],
    ['deeply nested JSON', `{"polygon":${'['.repeat(1e5)}${']'.repeat(1e5)}}`, {}],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=ebcdic' }],
    ['a body that is not gzip', '{}', { 'Content-Encoding': 'gzip' }],
    ['plain text', 'tree', { 'Content-Type': 'text/plain' }],
  ])('gets invalid_request for %s', async (_, body, headers) => {
    const response = await member.request
      .post('/registrations')
      .type('json')
      .set(headers)
      .send(body);

    expect(response.body.error.code).toBe('invalid_request');
  });

  it('gets invalid_request for a broken percent escape', async () => {
    await member.request.get('/photos/%E0%A4%A').expect(400);
  });
});
