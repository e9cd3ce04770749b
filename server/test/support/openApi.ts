import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';

import { SERVER_DIRECTORY } from '../../src/paths.ts';

interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  prefixItems?: JsonSchema[];
  minimum?: number;
  maximum?: number;
}

export interface Operation {
  method: 'get' | 'post' | 'delete';
  path: string;
  parameters?: { name: string; in: 'path' | 'query'; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const document: {
  paths: Record<string, Record<Operation['method'], Operation>>;
  components: { schemas: Record<string, JsonSchema> };
} = JSON.parse(readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json'), 'utf8'));

/** Values of the wrong type, at or beyond a limit, or that PostgreSQL cannot store. */
export const EDGE_CASE_VALUES: unknown[] = [
  ...[undefined, null, true, [], {}, [null], [[]], { length: 1e9 }],
  ...[0, -1, 1.5, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...['', ' ', '\0', '\ud800', '%', '\\', "'; --", '🌳', 'x'.repeat(6000)],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2025-02-29'],
  ...['0001-01-01T00:00:00+14:00', '2025-12-31T23:59:60Z', '2025-01-01T00:00:00.1234567891+23:59'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
];

export function listOperations(): Operation[] {
  return Object.entries(document.paths).flatMap(([operationPath, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      method: method as Operation['method'],
      path: operationPath,
    })),
  );
}

function createStringArbitrary(format: string | undefined): fc.Arbitrary<string> {
  const instant = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());
  if (format === 'uuid') return fc.uuid();
  if (format === 'date-time') return instant;
  if (format === 'date') return instant.map((text) => text.replace(/T.*/, ''));
  return fc.string({ unit: 'binary' });
}

function createTypedArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  const { $ref, anyOf, prefixItems, items, properties } = schema;
  if ($ref) return createTypedArbitrary(document.components.schemas[path.basename($ref)] ?? {});
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (anyOf) return fc.oneof(...anyOf.map(createTypedArbitrary));
  if (prefixItems) return fc.tuple(...prefixItems.map(createArbitrary));
  if (items) return fc.array(createArbitrary(items), { maxLength: 4 });
  if (properties) {
    const entries = Object.entries(properties).map(([key, value]) => [key, createArbitrary(value)]);
    return fc.record(Object.fromEntries(entries));
  }
  const [type] = [schema.type].flat();
  const range = { min: schema.minimum, max: schema.maximum };
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.integer(range);
  if (type === 'number') return fc.double(range);
  return type === 'null' ? fc.constant(null) : createStringArbitrary(schema.format);
}

/** Generates values of the schema's shape, with an edge-case value at about one node in ten. */
export function createArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 9, arbitrary: createTypedArbitrary(schema) },
    { weight: 1, arbitrary: fc.constantFrom(...EDGE_CASE_VALUES) },
  );
}
