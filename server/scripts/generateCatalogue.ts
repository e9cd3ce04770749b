/**
 * Writes data/catalogue.tsv from an NCBI Taxonomy dump.
 * Usage: tsx scripts/generateCatalogue.ts <directory with names.dmp and nodes.dmp>
 */
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { normalizeSpeciesName } from '../../common/speciesNames.ts';

const OUTPUT_URL = new URL('../data/catalogue.tsv', import.meta.url);
const ROOT_TAXON_ID = '1';
const SEED_PLANTS_TAXON_ID = '58024';
/** Excludes placeholders such as "Acacia sp. 12" and hybrid formulas. */
const BINOMIAL_PATTERN = /^(x )?[A-Z][a-z-]+ (x )?(?!hybrid$|cultivar$|sp$)[a-z][a-z-]+$/;

interface Taxon {
  id: string;
  parentId: string;
  rank: string;
  scientificName: string;
  commonNames: string[];
}

async function* readDumpRows(filePath: string): AsyncGenerator<string[]> {
  for await (const line of createInterface({ input: createReadStream(filePath) })) {
    yield line.replace(/\t\|$/, '').split('\t|\t');
  }
}

async function readTaxa(dumpDirectory: string): Promise<Map<string, Taxon>> {
  const taxa = new Map<string, Taxon>();
  for await (const row of readDumpRows(path.join(dumpDirectory, 'nodes.dmp'))) {
    const [id = '', parentId = '', rank = ''] = row;
    taxa.set(id, { id, parentId, rank, scientificName: '', commonNames: [] });
  }
  for await (const row of readDumpRows(path.join(dumpDirectory, 'names.dmp'))) {
    const [id = '', name = '', , nameClass] = row;
    const taxon = taxa.get(id);
    if (!taxon) continue;
    if (nameClass === 'scientific name') taxon.scientificName = name;
    // GenBank's choice is the best-known name, and the app displays the first one.
    if (nameClass === 'genbank common name') taxon.commonNames.unshift(name);
    if (nameClass === 'common name') taxon.commonNames.push(name);
  }
  return taxa;
}

function listAncestors(taxa: Map<string, Taxon>, taxon: Taxon): Taxon[] {
  const parent = taxa.get(taxon.parentId);
  return !parent || parent.id === ROOT_TAXON_ID ? [] : [parent, ...listAncestors(taxa, parent)];
}

function formatCatalogueLines(taxa: Map<string, Taxon>): string[] {
  const linesBySearchName = new Map<string, string>();
  for (const taxon of taxa.values()) {
    if (taxon.rank !== 'species' || !BINOMIAL_PATTERN.test(taxon.scientificName)) continue;
    const ancestors = listAncestors(taxa, taxon);
    if (!ancestors.some(({ id }) => id === SEED_PLANTS_TAXON_ID)) continue;

    const scientificName = taxon.scientificName.replace(/(^| )x /g, '$1× ');
    const family = ancestors.find(({ rank }) => rank === 'family')?.scientificName ?? '';
    const columns = [`ncbi-${taxon.id}`, scientificName, family, taxon.commonNames.join('|')];
    const searchName = normalizeSpeciesName(scientificName);
    if (!linesBySearchName.has(searchName)) linesBySearchName.set(searchName, columns.join('\t'));
  }
  return [...linesBySearchName].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, line]) => line);
}

const dumpDirectory = process.argv[2];
if (!dumpDirectory) {
  throw new Error('Missing argument: the directory that holds names.dmp and nodes.dmp');
}
const lines = formatCatalogueLines(await readTaxa(dumpDirectory));
await writeFile(OUTPUT_URL, ['id\tscientificName\tfamily\tcommonNames', ...lines, ''].join('\n'));
console.log(`Wrote ${lines.length} species to data/catalogue.tsv`);
