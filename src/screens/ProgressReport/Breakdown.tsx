import sumBy from 'lodash/sumBy';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { estimateSurvival } from '@common/survival.ts';

import { Button, ListGroup, ProgressBar, Row, Section, Text } from '@/components/base';
import type { ProgressGroup } from '@/domain/monitoring/progressReport';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

interface BreakdownProps {
  title: string;
  groups: ProgressGroup[];
  renderName: (group: ProgressGroup) => ReactNode;
}

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 20;

/** Each bar is the group's share of the planted trees. */
export function Breakdown({ title, groups, renderName }: BreakdownProps): ReactElement {
  const { t } = useTranslation(['report', 'monitoring', 'common']);
  const styles = useStyles();
  const { formatCount, formatPercent } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const totalCount = sumBy(groups, 'plantedCount');

  function describeSurvival(group: ProgressGroup): string {
    const survival = estimateSurvival(group);
    if (!survival) return t('monitoring:survival.none');
    const { interval } = survival;
    const rate = formatPercent(survival.rate);
    const sampleSize = formatCount(survival.remeasuredCount);
    if (!interval) return t('survivalRate', { rate, sampleSize });
    const [low, high] = [formatPercent(interval.low), formatPercent(interval.high)];
    return t('survivalEstimate', { rate, sampleSize, low, high });
  }

  return (
    <Section title={title}>
      <ListGroup>
        {groups.slice(0, rowCount).map((group, index) => {
          const count = group.plantedCount;
          const share = count / totalCount || 0;
          const shareText = t('share', { share: formatPercent(share) });
          return (
            <View key={index} style={styles.row}>
              <Row>
                <Text variant="bodyStrong" style={styles.fill}>
                  {renderName(group)}
                </Text>
                <Text variant="label">{t('common:treeCount', { count })}</Text>
              </Row>
              <Row gap="md">
                <View style={styles.fill}>
                  <ProgressBar fraction={share} label={shareText} />
                </View>
                <Text aria-hidden variant="caption" tone="muted" align="right" style={styles.share}>
                  {shareText}
                </Text>
              </Row>
              <Text variant="caption" tone="muted">
                {describeSurvival(group)}
              </Text>
            </View>
          );
        })}
      </ListGroup>
      {groups.length > rowCount && (
        <Button
          variant="text"
          label={t('showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { gap: spacing.xs, padding: spacing.md },
  fill: { flex: 1 },
  share: { minWidth: 108 },
}));
