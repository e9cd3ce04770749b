import type { ServerContext } from '../context.ts';
import { runTransaction, type Transaction } from '../db/pool.ts';
import { analyzeSpecies, assignFeedPositions, lockSpeciesFeed } from '../db/species.ts';
import {
  createStagingTable,
  insertStagedNames,
  resolveStagedNames,
  type StagedName,
} from '../db/speciesImport.ts';
import { mergeResolvedNames } from '../db/speciesMerge.ts';
import { OperatorError } from '../errors.ts';
import { readWcvpNames, type Exclusion } from './wcvpNames.ts';

const ROWS_PER_BATCH = 5000;
const ROWS_PER_PROGRESS_MESSAGE = 100_000;

interface RowCounts {
  rowCount: number;
  /** The number of excluded rows for each value of a column. */
  excludedCounts: Record<Exclusion['column'], Map<string, number>>;
}

/** `rowCount` is the sum of the species, synonym, unresolved and excluded counts. */
export interface ImportSummary extends RowCounts {
  speciesCount: number;
  woodyCount: number;
  synonymCount: number;
  /** Rows that repeat a name, and synonyms without exactly one accepted species. */
  unresolvedCount: number;
  /** Names that were not in the catalogue before. */
  addedCount: number;
  /** Rows that phones will download. */
  feedChangeCount: number;
}

type ProgressReporter = (message: string) => void;

async function stageFile(
  transaction: Transaction,
  filePath: string,
  reportProgress: ProgressReporter,
): Promise<RowCounts & { candidateCount: number }> {
  await createStagingTable(transaction);
  const batch: StagedName[] = [];
  const excludedCounts = { taxon_rank: new Map(), taxon_status: new Map() };
  let rowCount = 0;
  let candidateCount = 0;
  for await (const { name, exclusion } of readWcvpNames(filePath)) {
    rowCount += 1;
    if (exclusion) {
      const counts = excludedCounts[exclusion.column];
      counts.set(exclusion.value, (counts.get(exclusion.value) ?? 0) + 1);
    } else {
      candidateCount += 1;
    }
    if (name) batch.push(name);
    if (batch.length === ROWS_PER_BATCH) await insertStagedNames(transaction, batch.splice(0));
    if (rowCount % ROWS_PER_PROGRESS_MESSAGE === 0) reportProgress(`Read ${rowCount} rows...`);
  }
  await insertStagedNames(transaction, batch);
  return { rowCount, excludedCounts, candidateCount };
}

/** Merges a WCVP archive into the catalogue in one transaction, so a failure changes nothing. */
export function importWcvp(
  { pool }: ServerContext,
  filePath: string,
  reportProgress: ProgressReporter,
): Promise<ImportSummary> {
  return runTransaction(pool, async (transaction) => {
    const { candidateCount, ...rowCounts } = await stageFile(transaction, filePath, reportProgress);
    reportProgress('Matching synonyms to their species...');
    const counts = await resolveStagedNames(transaction);
    if (counts.speciesCount === 0) {
      throw new OperatorError(`${filePath} holds no accepted species.\nNothing was changed.`);
    }

    await lockSpeciesFeed(transaction);
    const addedCount = await mergeResolvedNames(transaction, reportProgress);
    reportProgress('Publishing the changes to phones...');
    const feedChangeCount = await assignFeedPositions(transaction);
    await analyzeSpecies(transaction);
    const unresolvedCount = candidateCount - counts.speciesCount - counts.synonymCount;
    return { ...rowCounts, ...counts, unresolvedCount, addedCount, feedChangeCount };
  });
}
