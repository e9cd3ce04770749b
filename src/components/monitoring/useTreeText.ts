import { useTranslation } from 'react-i18next';

import type { Measurement, PlantLocation, Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

interface TreeText {
  /** The tag, or else the tree's number within its registration. */
  getTreeLabel: (tree: PlantLocation, registration: Registration) => string;
  /** The sizes of a living tree, or the cause of death. */
  describeMeasurement: (measurement: Measurement | undefined) => string;
}

export function useTreeText(): TreeText {
  const { t } = useTranslation('monitoring');
  const { formatHeight, formatDiameter } = useFormatters();

  return {
    getTreeLabel: (tree, { plantLocations }) =>
      tree.tag || t('treeNumber', { number: plantLocations.indexOf(tree) + 1 }),

    describeMeasurement(measurement) {
      if (!measurement) return t('notMeasured');
      const { alive, deathCause, heightM, diameterCm } = measurement;
      if (!alive) {
        if (deathCause === 'not_found') return t('cause.not_found');
        return deathCause ? t('deadOf', { cause: t(`cause.${deathCause}`) }) : t('condition.dead');
      }
      const sizes = [heightM && formatHeight(heightM), diameterCm && formatDiameter(diameterCm)];
      return sizes.filter(Boolean).join(' · ') || t('condition.alive');
    },
  };
}
