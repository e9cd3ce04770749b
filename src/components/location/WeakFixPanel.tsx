import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DoubleTapGuard, IconTile, Row, Text } from '@/components/base';
import type { LocationFix } from '@/device/types';

import { useWeakFixMessage } from './useWeakFixMessage';

interface WeakFixPanelProps {
  fix: LocationFix;
  onRetry: () => void;
  onAccept: () => void;
}

/** The content of a `BottomPanel`, shown when the user tries to use a weak fix. */
export function WeakFixPanel({ fix, onRetry, onAccept }: WeakFixPanelProps): ReactElement {
  const { t } = useTranslation(['location', 'common']);
  const getWeakFixMessage = useWeakFixMessage();

  return (
    <>
      <Row gap="md">
        <IconTile icon="signal-cellular-1" tone="warning" />
        <Text
          role="heading"
          variant="heading"
          tone="heading"
          maxFontSizeMultiplier={1.4}
          style={{ flex: 1 }}
        >
          {t('weakFix.title')}
        </Text>
      </Row>
      <Text tone="muted" maxFontSizeMultiplier={1.6}>
        {getWeakFixMessage(fix)}
      </Text>
      <Button label={t('common:actions.retry')} onPress={onRetry} />
      <Button variant="secondary" label={t('weakFix.accept')} onPress={onAccept} />
      <DoubleTapGuard />
    </>
  );
}
