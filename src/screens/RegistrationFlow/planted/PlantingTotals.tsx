import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, StatRow } from '@/components/base';
import { countPlantedTrees, type RegistrationDraft } from '@/domain/draft/registrationDraft';
import { calculateAreaM2 } from '@/domain/geometry';
import { calculateDensity } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useSettings } from '@/hooks/useSettings';

export function PlantingTotals({ draft }: { draft: RegistrationDraft }): ReactElement {
  const { t } = useTranslation('register');
  const { formatCount, formatArea } = useFormatters();
  const { units } = useSettings();
  const areaM2 = useMemo(() => calculateAreaM2(draft.polygon), [draft.polygon]);
  const treeCount = countPlantedTrees(draft);
  const density = calculateDensity(treeCount, areaM2, units);

  return (
    <Card>
      <StatRow
        stats={[
          { value: formatCount(treeCount), label: t('planted.total', { count: treeCount }) },
          { value: formatArea(areaM2), label: t('planted.area') },
          { value: formatCount(density), label: t(`planted.density.${units}`) },
        ]}
      />
    </Card>
  );
}
