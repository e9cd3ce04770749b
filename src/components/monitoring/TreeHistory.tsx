import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findLatestMeasurement } from '@common/treeState.ts';

import { Card, ListGroup, Section, StatRow } from '@/components/base';
import type { PlantLocation, Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

import { GrowthCard } from './GrowthCard';
import { MeasurementRow } from './MeasurementRow';

interface TreeHistoryProps {
  tree: PlantLocation;
  registration: Registration;
  /** Shown under the tree's current state. */
  children?: ReactNode;
}

/** One tree's current state, growth and history, newest first. */
export function TreeHistory({
  tree,
  registration,
  children,
}: TreeHistoryProps): ReactElement | null {
  const { t } = useTranslation(['detail', 'monitoring']);
  const { formatDate, formatDiameter, formatHeight } = useFormatters();
  const trees = useMemo(() => [tree], [tree]);
  const latest = findLatestMeasurement(tree);
  if (!latest) return null;

  const { alive, deathCause, heightM, diameterCm, visitDate } = latest;
  const deadLabel = deathCause === 'not_found' ? 'cause.not_found' : 'condition.dead';
  const hasCause = !alive && deathCause !== null && deathCause !== 'not_found';
  const stats = [
    ...(heightM ? [{ value: formatHeight(heightM), label: t('stats.height') }] : []),
    ...(diameterCm ? [{ value: formatDiameter(diameterCm), label: t('stats.diameter') }] : []),
    {
      value: t(`monitoring:${alive ? 'condition.alive' : deadLabel}`),
      label: t('stats.lastSeen', { date: formatDate(visitDate) }),
    },
    ...(hasCause ? [{ value: t(`monitoring:cause.${deathCause}`), label: t('stats.cause') }] : []),
  ];

  return (
    <>
      <Card>
        <StatRow stats={stats} />
        {children}
      </Card>
      <GrowthCard trees={trees} />
      <Section title={t('history.title')}>
        <ListGroup>
          {[...tree.measurements].reverse().map((measurement) => (
            <MeasurementRow
              key={measurement.id}
              measurement={measurement}
              registration={registration}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
