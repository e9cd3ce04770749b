import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Row, Text } from '@/components/base';
import { FactList } from '@/components/monitoring/FactList';
import { MapDetailScreen } from '@/components/monitoring/MapDetailScreen';
import { PlatformId } from '@/components/monitoring/PlatformId';
import { TreeHistory } from '@/components/monitoring/TreeHistory';
import { useTreeText } from '@/components/monitoring/useTreeText';
import { SpeciesName } from '@/components/registration/SpeciesName';
import { listTreeMarkers } from '@/domain/monitoring/visit';
import type { PlantLocation, Registration } from '@/domain/registration';
import { listRegistrationActions } from '@/domain/registrationActions';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/styles';

interface TreeDetailProps {
  registration: Registration;
  tree: PlantLocation;
}

export function TreeDetail({ registration, tree }: TreeDetailProps): ReactElement {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const label = useTreeText().getTreeLabel(tree, registration);
  const markers = useMemo(() => listTreeMarkers([tree]), [tree]);
  const { id: registrationId, point, polygon, status, plantDate, siteName } = registration;
  const canRemeasure = listRegistrationActions(registration, null).includes('remeasure');

  return (
    <MapDetailScreen
      title={label}
      map={{ point, polygon, status, trees: markers }}
      footer={
        canRemeasure && (
          <Button
            icon="ruler-square"
            label={t('actions.remeasure')}
            onPress={() =>
              navigation.navigate('Visit', { registrationId, plantLocationId: tree.id })
            }
          />
        )
      }
    >
      <View>
        <Text role="heading" variant="title">
          {label}
        </Text>
        <SpeciesName species={tree.species} withScientificName tone="muted" />
        {tree.platformId && (
          <Row style={styles.platformId}>
            <PlatformId platformId={tree.platformId} />
          </Row>
        )}
      </View>
      <TreeHistory tree={tree} registration={registration} />
      <FactList
        tree={tree}
        facts={[
          { label: t('facts.site'), value: siteName },
          { label: t('facts.plantDate'), value: formatDate(plantDate) },
        ]}
      />
    </MapDetailScreen>
  );
}

// The ID's touch target already spaces it from the next card.
const useStyles = createStyles(({ spacing }) => ({ platformId: { marginBottom: -spacing.md } }));
