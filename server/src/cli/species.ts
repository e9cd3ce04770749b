import type { Command } from 'commander';

export function addSpeciesCommands(program: Command): void {
  program.command('species');
}
