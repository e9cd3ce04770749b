import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLatestMeasurement } from '@common/treeState.ts';

import { Card, IconTile, Row, Text } from '@/components/base';
import { CourseCard } from '@/components/location/CourseCard';
import { useGpsStatus } from '@/components/location/useGpsStatus';
import { useTreeText } from '@/components/monitoring/useTreeText';
import { PhotoStrip } from '@/components/photos/PhotoStrip';
import { SpeciesName } from '@/components/registration/SpeciesName';
import { calculateCourse } from '@/domain/compass';
import { canReceiveFixes, type FixState } from '@/domain/locationFix';
import { findLatestPhoto } from '@/domain/monitoring/visit';
import type { PlantLocation, Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { createStyles } from '@/styles';

interface TreeFinderProps {
  registration: Registration;
  tree: PlantLocation;
  fixState: FixState;
}

/** The course to the tree, with its latest measurement and photo. */
export function TreeFinder({ registration, tree, fixState }: TreeFinderProps): ReactElement {
  const { t } = useTranslation('monitoring');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { getTreeLabel, describeMeasurement } = useTreeText();
  const { access } = useLocationAccess();
  const gpsStatus = useGpsStatus(fixState);
  const { fix } = fixState;
  const latest = findLatestMeasurement(tree);
  const photo = findLatestPhoto(tree);

  return (
    <>
      {tree.point && canReceiveFixes(access) && (
        <CourseCard
          course={fix && calculateCourse(fix.point, tree.point)}
          subtitle={fix ? gpsStatus.text : t('noPosition')}
        />
      )}
      <Card padded={false}>
        <Row gap="md" style={styles.tree}>
          {photo ? <PhotoStrip photos={[photo]} /> : <IconTile icon="sprout" size={60} />}
          <View style={styles.text}>
            <Text role="heading" variant="heading">
              {getTreeLabel(tree, registration)}
            </Text>
            <SpeciesName species={tree.species} withScientificName variant="label" />
            {latest && (
              <Text variant="caption" tone="muted">
                {t('lastTime', {
                  state: describeMeasurement(latest),
                  date: formatDate(latest.visitDate),
                })}
              </Text>
            )}
          </View>
        </Row>
      </Card>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tree: { padding: spacing.md },
  text: { flex: 1 },
}));
