import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/base';
import type { UnsentCounts } from '@/domain/account';
import { useSignOut } from '@/hooks/useSession';
import type { UnsentItemChoice } from '@/services/signOut';

/** Returns a function that asks about unsent work and then signs out. */
export function useSignOutDialog(): () => void {
  const { t } = useTranslation('account');
  const { askChoice, askConfirmation, showSaveFailure, showToast } = useDialogs();

  function listUnsentItems(counts: UnsentCounts): string {
    const entries = [
      ['signOut.registrations', counts.registrationCount],
      ['signOut.drafts', counts.draftCount],
      ['signOut.remeasurements', counts.remeasurementCount],
      ['signOut.remeasurementDrafts', counts.remeasurementDraftCount],
    ] as const;
    return entries
      .filter(([, count]) => count > 0)
      .map(([key, count]) => `• ${t(key, { count })}`)
      .join('\n');
  }

  async function askUser(counts: UnsentCounts): Promise<UnsentItemChoice | null> {
    const itemList = listUnsentItems(counts);
    if (!itemList) {
      return askChoice({
        title: t('signOut.title'),
        message: t('signOut.message'),
        choices: [{ value: 'keep', label: t('signOut.action') }],
      });
    }
    const choice = await askChoice({
      title: t('signOut.unsentTitle'),
      message: `${itemList}\n\n${t('signOut.unsentMessage')}`,
      choices: [
        { value: 'keep', label: t('signOut.keep') },
        { value: 'delete', label: t('signOut.delete'), variant: 'danger' },
      ],
    });
    if (choice !== 'delete') return choice;
    const isConfirmed = await askConfirmation({
      title: t('signOut.deleteTitle'),
      message: itemList,
      confirmLabel: t('signOut.deleteConfirm'),
      destructive: true,
    });
    return isConfirmed ? 'delete' : null;
  }

  const signOut = useSignOut(askUser);
  return () =>
    signOut.mutate(undefined, {
      onSuccess: (isSignedOut) => isSignedOut && showToast(t('signOut.done')),
      onError: showSaveFailure,
    });
}
