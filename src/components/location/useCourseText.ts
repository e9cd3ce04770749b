import { useTranslation } from 'react-i18next';

import type { Course } from '@/domain/compass';
import { useFormatters } from '@/hooks/useFormatters';

/** Closer than this, the direction is GPS noise. */
export const ARRIVAL_DISTANCE_M = 2;

/** "12 m north-east". */
export function useCourseText(): (course: Course) => string {
  const { t } = useTranslation('location');
  const { formatDistance } = useFormatters();
  return ({ distanceM, direction }) =>
    distanceM < ARRIVAL_DISTANCE_M
      ? t('arrived')
      : t(`course.${direction}`, { distance: formatDistance(distanceM) });
}
