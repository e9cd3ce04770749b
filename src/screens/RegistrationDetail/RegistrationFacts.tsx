import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculatePerimeterM } from '@common/geometry.ts';

import { FactList } from '@/components/monitoring/FactList';
import type { PlantLocation, Registration } from '@/domain/registration';
import { calculateDensity } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';

interface RegistrationFactsProps {
  registration: Registration;
  singleTree: PlantLocation | undefined;
}

export function RegistrationFacts({
  registration,
  singleTree,
}: RegistrationFactsProps): ReactElement {
  const { t } = useTranslation('detail');
  const { units } = useSettings();
  const { formatCount, formatDateTime, formatDistance } = useFormatters();
  const { areaM2, treeCount, polygon, onSite, keepLocal } = registration;
  const density = calculateDensity(treeCount, areaM2 ?? 0, units);

  return (
    <FactList
      tree={singleTree}
      facts={[
        // The heading shows the alias instead.
        {
          label: t('facts.species'),
          value: singleTree?.species.alias && singleTree.species.scientificName,
        },
        { label: t('facts.treeId'), value: singleTree?.platformId },
        { label: t('facts.project'), value: registration.projectName },
        { label: t('facts.site'), value: registration.siteName },
        { label: t(`facts.density.${units}`), value: density ? formatCount(density) : null },
        {
          label: t('facts.perimeter'),
          value: polygon && formatDistance(calculatePerimeterM(polygon)),
        },
        { label: t('facts.recorded'), value: t(onSite ? 'facts.onSite' : 'facts.offSite') },
        { label: t('facts.created'), value: formatDateTime(registration.createdAt) },
        { label: t('facts.upload'), value: keepLocal ? t('facts.keepLocal') : null },
      ]}
    />
  );
}
