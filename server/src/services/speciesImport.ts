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
import { readWcvpNames } from './wcvpNames.ts';

const ROWS_PER_BATCH = 5000;
const ROWS_PER_PROGRESS_MESSAGE = 100_000;

export interface ImportSummary {
  rowCount: number;
  speciesCount: number;
  woodyCount: number;
  synonymCount: number;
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
): Promise<number> {
  await createStagingTable(transaction);
  const batch: StagedName[] = [];
  let rowCount = 0;
  for await (const name of readWcvpNames(filePath)) {
    rowCount += 1;
    if (name) batch.push(name);
    if (batch.length === ROWS_PER_BATCH) await insertStagedNames(transaction, batch.splice(0));
    if (rowCount % ROWS_PER_PROGRESS_MESSAGE === 0) reportProgress(`Read ${rowCount} rows...`);
  }
  await insertStagedNames(transaction, batch);
  return rowCount;
}

/** Merges a WCVP archive into the catalogue in one transaction, so a failure changes nothing. */
export function importWcvp(
  { pool }: ServerContext,
  filePath: string,
  reportProgress: ProgressReporter,
): Promise<ImportSummary> {
  return runTransaction(pool, async (transaction) => {
    const rowCount = await stageFile(transaction, filePath, reportProgress);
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
    return { rowCount, ...counts, addedCount, feedChangeCount };
  });
}
