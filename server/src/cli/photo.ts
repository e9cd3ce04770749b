import { InvalidArgumentError, type Command } from 'commander';

import { cleanUpOrphanedFiles, cleanUpPhotos } from '../services/photos.ts';
import { runCommand } from './runCommand.ts';

const DEFAULT_MIN_AGE_DAYS = 90;

function parseDayCount(text: string): number {
  if (!/^[1-9]\d{0,3}$/.test(text)) {
    throw new InvalidArgumentError('It must be an integer from 1 to 9999.');
  }
  return Number(text);
}

export function addPhotoCommands(program: Command): void {
  program
    .command('photo')
    .description('Maintain the photo directory')
    .command('cleanup')
    .description('Delete uploaded photos that no measurement refers to')
    .option('--older-than <days>', 'keep newer photos', parseDayCount, DEFAULT_MIN_AGE_DAYS)
    .option('--orphaned-files', 'also delete the photo files that this database has no row for')
    .action(({ olderThan, orphanedFiles }: { olderThan: number; orphanedFiles?: boolean }) =>
      runCommand(async (context) => {
        console.log(`Unreferenced photos deleted: ${await cleanUpPhotos(context, olderThan)}`);
        // Opt-in, because with another DATABASE_URL every file would count as orphaned.
        if (!orphanedFiles) return;
        console.log(`Orphaned photos deleted: ${await cleanUpOrphanedFiles(context, olderThan)}`);
      }),
    );
}
