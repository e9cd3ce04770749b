import type { ServerContext } from '../context.ts';
import type { Transaction } from '../db/pool.ts';

export async function loadIncludedCatalogue(context: ServerContext): Promise<void> {
  void context;
}

export async function markSpeciesReferenced(
  transaction: Transaction,
  speciesIds: string[],
): Promise<void> {
  void [transaction, speciesIds];
}
