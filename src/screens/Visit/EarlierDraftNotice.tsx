import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, useDialogs } from '@/components/base';
import type { RemeasurementDraft } from '@/domain/monitoring/remeasurementInput';
import { useFormatters } from '@/hooks/useFormatters';
import { useDiscardRemeasurementDraft } from '@/hooks/useRemeasurements';

interface EarlierDraftNoticeProps {
  draft: RemeasurementDraft;
  onDiscarded: () => void;
}

/** Keeps the sizes and photos of an earlier day from being saved as today's unnoticed. */
export function EarlierDraftNotice({ draft, onDiscarded }: EarlierDraftNoticeProps): ReactElement {
  const { t } = useTranslation(['monitoring', 'common']);
  const { askConfirmation, showSaveFailure } = useDialogs();
  const { formatDate } = useFormatters();
  const discard = useDiscardRemeasurementDraft();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('earlierDraft.discardTitle'),
      message: t('earlierDraft.discardMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    discard.mutate(draft.id, {
      onSuccess: onDiscarded,
      onError: showSaveFailure,
    });
  }

  return (
    <Banner
      tone="info"
      icon="history"
      title={t('earlierDraft.title', { date: formatDate(draft.startDate) })}
      message={t('earlierDraft.message')}
      action={{ label: t('earlierDraft.discard'), onPress: () => void confirmDiscard() }}
    />
  );
}
