import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Row, Text } from '@/components/base';
import type { Course } from '@/domain/compass';
import { createStyles } from '@/styles';

import { ARRIVAL_DISTANCE_M, useCourseText } from './useCourseText';

interface CourseCardProps {
  /** Null while there is no fix. */
  course: Course | null;
  /** Names the target. */
  subtitle: string;
}

/** The arrow points as on a map, with north up. */
export function CourseCard({ course, subtitle }: CourseCardProps): ReactElement {
  const { t } = useTranslation('location');
  const styles = useStyles();
  const getCourseText = useCourseText();

  return (
    <Card variant="inverse">
      <Row gap="md">
        <View style={styles.tile}>
          {course && course.distanceM >= ARRIVAL_DISTANCE_M ? (
            <View style={{ transform: [{ rotate: `${course.bearing}deg` }] }}>
              <Icon name="navigation" size={32} tone="inverse" />
            </View>
          ) : (
            <Icon name={course ? 'map-marker-check' : 'crosshairs'} size={32} tone="inverse" />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="title" tone="inverse">
            {course ? getCourseText(course) : t('searchingNote')}
          </Text>
          <Text variant="caption" tone="inverseMuted">
            {subtitle}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.inverseTrack,
  },
  text: { flex: 1 },
}));
