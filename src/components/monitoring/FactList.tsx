import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Section, Text } from '@/components/base';
import { formatPosition } from '@/domain/input/coordinateParsing';
import type { PlantLocation } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

import { SplitRow } from './SplitRow';

interface FactListProps {
  /** Adds the tree's tag, position and accuracy. */
  tree?: PlantLocation;
  /** A fact without a value is left out. */
  facts: { label: string; value: string | null | undefined }[];
}

export function FactList({ tree, facts }: FactListProps): ReactElement {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const allFacts = [
    { label: t('facts.tag'), value: tree?.tag },
    { label: t('facts.position'), value: tree?.point && formatPosition(tree.point) },
    { label: t('facts.accuracy'), value: tree?.accuracyM && `±${formatDistance(tree.accuracyM)}` },
    ...facts,
  ];

  return (
    <Section title={t('facts.title')}>
      <ListGroup>
        {allFacts
          .filter(({ value }) => value)
          .map(({ label, value }) => (
            <SplitRow key={label} style={styles.fact}>
              <Text tone="muted">{label}</Text>
              <Text selectable style={styles.value}>
                {value}
              </Text>
            </SplitRow>
          ))}
      </ListGroup>
    </Section>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fact: { padding: spacing.md },
  value: { flexShrink: 1 },
}));
