import type { Command } from 'commander';

import { resolveOperatorPath } from '../paths.ts';
import { importWcvp, type ImportSummary } from '../services/speciesImport.ts';
import { runCommand } from './runCommand.ts';

function formatExclusions(column: string, counts: Map<string, number>): string {
  const entries = [...counts].sort(([, first], [, second]) => second - first);
  const totalCount = entries.reduce((sum, [, count]) => sum + count, 0);
  const values = entries.map(([value, count]) => `"${value}" ${count}`).join(', ');
  return `  ${totalCount} skipped for their ${column}${values && `: ${values}`}`;
}

function printSummary(summary: ImportSummary): void {
  const lines = [
    `Read ${summary.rowCount} rows:`,
    `  ${summary.speciesCount} accepted species (${summary.woodyCount} woody)`,
    `  ${summary.synonymCount} synonyms`,
    `  ${summary.unresolvedCount} skipped as a repeated name, or a synonym without exactly one species`,
    formatExclusions('taxon_status', summary.excludedCounts.taxon_status),
    formatExclusions('taxon_rank', summary.excludedCounts.taxon_rank),
    `Added ${summary.addedCount} names. Phones will download ${summary.feedChangeCount} changes.`,
  ];
  console.log(lines.join('\n'));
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
