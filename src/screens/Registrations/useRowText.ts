import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { findLatestMeasurement } from '@common/treeState.ts';

import type { PlantLocation, Registration } from '@/domain/registration';
import { useFormatters } from '@/hooks/useFormatters';

interface RowText {
  /** The sizes and tag of a tree, or the site, area and sample count of a planted area. */
  summary: string;
  /** Shown beside the status badge. */
  statusNote: string;
}

export function useRowText(registration: Registration): RowText {
  const { t } = useTranslation('list');
  const { formatArea, formatDiameter, formatHeight, formatTime } = useFormatters();
  const { type, status, areaM2, plantLocations } = registration;

  function listTreeFacts(tree: PlantLocation | undefined) {
    const measurement = tree && findLatestMeasurement(tree);
    return [
      measurement?.alive === false && t('row.dead'),
      measurement?.heightM && formatHeight(measurement.heightM),
      measurement?.diameterCm && formatDiameter(measurement.diameterCm),
      tree?.tag && t('row.tag', { tag: tree.tag }),
    ];
  }

  function listAreaFacts() {
    return [
      registration.siteName ?? registration.projectName,
      areaM2 && formatArea(areaM2),
      plantLocations.length > 0 && t('row.sampleCount', { count: plantLocations.length }),
    ];
  }

  function getStatusNote(): string {
    if (status === 'draft') return t('row.tapToContinue');
    if (status === 'corrupt') return t('row.tapToFix');
    if (registration.keepLocal) return t('row.keptLocal');
    return registration.platformId ?? formatTime(registration.createdAt);
  }

  const facts = type === 'single' ? listTreeFacts(plantLocations[0]) : listAreaFacts();
  return { summary: compact(facts).join(' · '), statusNote: getStatusNote() };
}
