import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';

import type { ServerContext } from '../../src/context.ts';
import { importWcvp, type ImportSummary } from '../../src/services/speciesImport.ts';

const DEFAULT_ROW = {
  plant_name_id: '1',
  taxon_rank: 'Species',
  taxon_status: 'Accepted',
  family: 'Fabaceae',
  primary_author: 'L.',
  lifeform_description: 'tree',
  taxon_name: 'Senegalia senegal',
  accepted_plant_name_id: '',
  parent_plant_name_id: '',
};
type WcvpRow = typeof DEFAULT_ROW;

export function buildAccepted(id: number, name: string, overrides: Partial<WcvpRow> = {}): WcvpRow {
  return { ...DEFAULT_ROW, plant_name_id: String(id), taxon_name: name, ...overrides };
}

export function buildSynonym(id: number, name: string, acceptedId: number): WcvpRow {
  const overrides = { taxon_status: 'Synonym', accepted_plant_name_id: String(acceptedId) };
  return buildAccepted(id, name, overrides);
}

export function formatWcvpTable(rows: WcvpRow[]): string {
  const lines = [Object.keys(DEFAULT_ROW), ...rows.map((row) => Object.values(row))];
  return lines.map((values) => `${values.join('|')}\r\n`).join('');
}

function encodeUint32(...values: number[]): Buffer {
  return Buffer.from(new Uint32Array(values).buffer);
}

/** A ZIP archive with one uncompressed entry. */
export function buildZip(content: string | Buffer, fileName = 'wcvp_names.csv'): Buffer {
  const [name, data] = [Buffer.from(fileName), Buffer.from(content)];
  const sizes = encodeUint32(crc32(data), data.length, data.length, name.length);
  const entry = Buffer.concat([encodeUint32(0x04034b50), Buffer.alloc(10), sizes, name, data]);
  const directoryParts = [
    encodeUint32(0x02014b50),
    Buffer.alloc(12),
    sizes,
    Buffer.alloc(14),
    name,
  ];
  const directory = Buffer.concat(directoryParts);
  const end = encodeUint32(0x06054b50, 0, 0x00010001, directory.length, entry.length);
  return Buffer.concat([entry, directory, end, Buffer.alloc(2)]);
}

export async function importFile(
  context: ServerContext,
  content: string | Buffer,
  extension = 'zip',
): Promise<ImportSummary> {
  // The context's photo directory is temporary, and is deleted with the test file's server.
  const filePath = path.join(context.photoDirectory, `${randomUUID()}.${extension}`);
  await writeFile(filePath, content);
  return importWcvp(context, filePath, () => undefined);
}

export function importRows(context: ServerContext, rows: WcvpRow[]): Promise<ImportSummary> {
  return importFile(context, buildZip(formatWcvpTable(rows)));
}
