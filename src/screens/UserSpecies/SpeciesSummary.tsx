import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, Text } from '@/components/base';
import { SpeciesName } from '@/components/registration/SpeciesName';
import { SpeciesThumbnail } from '@/components/species/SpeciesThumbnail';
import type { UserSpecies } from '@/domain/species/species';
import { createStyles } from '@/styles';

export function SpeciesSummary({ entry }: { entry: UserSpecies }): ReactElement {
  const { t } = useTranslation('species');
  const styles = useStyles();
  return (
    <Card>
      <Row gap="md">
        <SpeciesThumbnail photo={entry.photo} size={72} />
        <View style={styles.names}>
          <SpeciesName variant="heading" species={{ ...entry, alias: null }} />
          <Text variant="caption" tone="muted">
            {entry.speciesId === null ? t('row.unlisted') : entry.family}
          </Text>
        </View>
      </Row>
      {entry.commonNames.length > 0 && (
        <View>
          <Text variant="captionStrong" tone="muted">
            {t('entry.commonNames')}
          </Text>
          <Text>{entry.commonNames.map(upperFirst).join(' · ')}</Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({ names: { flex: 1 } }));
