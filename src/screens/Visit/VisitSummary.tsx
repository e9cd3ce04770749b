import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateSurvival, countSurvivors } from '@common/survival.ts';

import { Banner, Button, ListGroup, ListRow, Screen } from '@/components/base';
import { GrowthCard } from '@/components/monitoring/GrowthCard';
import { SurvivalCard } from '@/components/monitoring/SurvivalCard';
import type { Registration } from '@/domain/registration';

interface VisitSummaryProps {
  header: ReactNode;
  registration: Registration;
  skippedCount: number;
  onResumeSkipped: () => void;
  onChooseTree: () => void;
  onStartNewVisit: (() => void) | undefined;
}

export function VisitSummary({
  header,
  registration: { treeCount, plantLocations },
  skippedCount,
  onResumeSkipped,
  onChooseTree,
  onStartNewVisit,
}: VisitSummaryProps): ReactElement {
  const { t } = useTranslation(['monitoring', 'common']);
  const navigation = useNavigation();
  const counts = countSurvivors(treeCount, plantLocations);

  return (
    <Screen
      header={header}
      footer={<Button label={t('common:actions.done')} onPress={navigation.goBack} />}
    >
      {skippedCount > 0 ? (
        <Banner
          tone="warning"
          icon="map-marker-question-outline"
          title={t('summary.skippedTitle', { count: skippedCount })}
          message={t('summary.skippedMessage')}
          action={{ label: t('summary.resume'), onPress: onResumeSkipped }}
        />
      ) : (
        <Banner
          tone="success"
          icon="check-circle-outline"
          title={t('summary.completeTitle')}
          message={t('summary.completeMessage')}
        />
      )}
      <SurvivalCard
        survival={calculateSurvival([counts])}
        coverageText={t('survival.aliveOf', { ...counts })}
      />
      <ListGroup>
        <ListRow icon="ruler-square" title={t('summary.measureAgain')} onPress={onChooseTree} />
        {onStartNewVisit && (
          <ListRow icon="calendar-plus" title={t('newVisit.action')} onPress={onStartNewVisit} />
        )}
      </ListGroup>
      <GrowthCard trees={plantLocations} />
    </Screen>
  );
}
