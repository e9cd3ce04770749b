import type { Command } from 'commander';

import { setWithdrawalByPlatformId } from '../services/withdrawal.ts';
import { runCommand } from './runCommand.ts';

export function addRegistrationCommands(program: Command): void {
  const group = program.command('registration').description('Withdraw and restore registrations');

  group
    .command('withdraw')
    .description('Remove a registration from totals, public pages and phones; its rows are kept')
    .argument('<platform-id>', 'such as RM-7K4Q2M')
    .action((platformId: string) =>
      runCommand(async (context) => {
        await setWithdrawalByPlatformId(context, platformId, true);
        console.log(`Withdrew ${platformId}.`);
      }),
    );

  group
    .command('restore')
    .description('Undo a withdrawal')
    .argument('<platform-id>', 'such as RM-7K4Q2M')
    .action((platformId: string) =>
      runCommand(async (context) => {
        await setWithdrawalByPlatformId(context, platformId, false);
        console.log(`Restored ${platformId}.`);
      }),
    );
}
