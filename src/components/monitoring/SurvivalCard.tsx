import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Survival } from '@common/survival.ts';

import { Card, ProgressBar, Text } from '@/components/base';
import { useFormatters } from '@/hooks/useFormatters';

import { CardHeading } from './CardHeading';
import { SurvivalMethod } from './SurvivalMethod';

interface SurvivalCardProps {
  survival: Survival | null;
  /** Says which trees the figure covers. */
  coverageText: string;
}

export function SurvivalCard({ survival, coverageText }: SurvivalCardProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const { formatPercent } = useFormatters();

  return (
    <Card>
      <CardHeading title={t('survival.title')} caption={survival ? coverageText : undefined} />
      {survival ? (
        <>
          <Text variant="display">{formatPercent(survival.rate)}</Text>
          <ProgressBar fraction={survival.rate} label={t('survival.title')} />
          <SurvivalMethod survival={survival} />
        </>
      ) : (
        <Text tone="muted">{t('survival.none')}</Text>
      )}
    </Card>
  );
}
