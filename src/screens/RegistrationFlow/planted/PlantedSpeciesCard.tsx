import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_TREES_PER_SPECIES } from '@common/limits.ts';

import { Card, IconButton, IconTile, Note, Row, TextField } from '@/components/base';
import { getSpeciesLabel, SpeciesName } from '@/components/registration/SpeciesName';
import type { PlantedSpeciesDraft } from '@/domain/draft/registrationDraft';
import { parseTreeCount } from '@/domain/input/numberParsing';
import { isKnownSpecies } from '@/domain/species/namedSpecies';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

interface PlantedSpeciesCardProps {
  planted: PlantedSpeciesDraft;
  showsError: boolean;
  onChangeCount: (countText: string) => void;
  onRemove: () => void;
}

export function PlantedSpeciesCard({
  planted: { species, countText },
  showsError,
  onChangeCount,
  onRemove,
}: PlantedSpeciesCardProps): ReactElement {
  const { t } = useTranslation(['register', 'common']);
  const styles = useStyles();
  const { formatCount } = useFormatters();
  const label = getSpeciesLabel(species) ?? t('common:species.unknown');
  const errorCode = showsError ? parseTreeCount(countText).error : null;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon="leaf" />
        <SpeciesName
          species={species}
          withScientificName
          variant="bodyStrong"
          style={styles.name}
        />
        <IconButton
          icon="trash-can-outline"
          tone="muted"
          label={t('planted.removeSpecies', { species: label })}
          onPress={onRemove}
        />
      </Row>
      {!isKnownSpecies(species) && (
        <Note icon="alert-circle-outline" tone="danger" text={t('planted.unknownSpecies')} />
      )}
      <TextField
        label={t('planted.count')}
        aria-label={t('planted.countOf', { species: label })}
        inputMode="numeric"
        // The iOS number pad gets a key that closes it only when `returnKeyType` is set.
        returnKeyType="done"
        value={countText}
        onChangeText={onChangeCount}
        error={
          errorCode && t(`planted.errors.${errorCode}`, { max: formatCount(MAX_TREES_PER_SPECIES) })
        }
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  name: { flex: 1 },
}));
