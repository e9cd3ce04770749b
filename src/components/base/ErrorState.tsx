import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconTone="danger"
      title={title ?? t('loadFailed.title')}
      message={message ?? t('loadFailed.message')}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
