import type { Command } from 'commander';

import { resolveOperatorPath } from '../paths.ts';
import { importWcvp, type ImportSummary } from '../services/speciesImport.ts';
import { runCommand } from './runCommand.ts';

function printSummary(summary: ImportSummary): void {
  console.log(
    `Read ${summary.rowCount} rows: ${summary.speciesCount} accepted species ` +
      `(${summary.woodyCount} woody) and ${summary.synonymCount} synonyms.\n` +
      `Added ${summary.addedCount} names. Phones will download ${summary.feedChangeCount} changes.`,
  );
}

export function addSpeciesCommands(program: Command): void {
  program
    .command('species')
    .description('Manage the species catalogue')
    .command('import')
    .description("Merge Kew's World Checklist of Vascular Plants into the catalogue; repeatable")
    .argument('<file>', 'wcvp.zip, or the wcvp_names.csv extracted from it')
    .action((file: string) =>
      runCommand(async (context) => {
        printSummary(await importWcvp(context, resolveOperatorPath(file), console.log));
      }),
    );
}
