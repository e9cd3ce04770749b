import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateGrowth } from '@common/growth.ts';
import { estimateSurvival } from '@common/survival.ts';

import { Card, Text } from '@/components/base';
import { CardHeading } from '@/components/monitoring/CardHeading';
import { GrowthRates } from '@/components/monitoring/GrowthRates';
import { SurvivalCard } from '@/components/monitoring/SurvivalCard';
import { SpeciesName } from '@/components/registration/SpeciesName';
import {
  summarizeProgress,
  type ProgressGroup,
  type ReportScope,
} from '@/domain/monitoring/progressReport';

import { Breakdown } from './Breakdown';
import { ScopeFields } from './ScopeFields';
import { TotalsCard } from './TotalsCard';
import { useScopeNames } from './useScopeNames';

function renderSpeciesName({ scientificName, typedName, speciesKey }: ProgressGroup): ReactElement {
  return (
    <SpeciesName
      species={{ speciesId: speciesKey, speciesName: typedName, scientificName, alias: null }}
    />
  );
}

export function Report({ groups }: { groups: ProgressGroup[] }): ReactElement {
  const { t } = useTranslation(['report', 'monitoring']);
  const { getProjectName, getSiteName } = useScopeNames();
  const [scope, setScope] = useState<ReportScope>({});
  const summary = useMemo(() => summarizeProgress(groups, scope), [groups, scope]);
  const { totals } = summary;
  const growth = estimateGrowth(totals);
  const coverageText = t('monitoring:survival.coverage', {
    coveredCount: Math.min(totals.coveredTreeCount, totals.plantedCount),
    plantedCount: totals.plantedCount,
  });

  return (
    <>
      <ScopeFields groups={groups} scope={scope} onChange={setScope} />
      <TotalsCard totals={totals} speciesCount={summary.species.length} />
      <SurvivalCard survival={estimateSurvival(totals)} coverageText={coverageText} />
      <Card>
        <CardHeading title={t('monitoring:growth.title')} />
        {growth ? <GrowthRates growth={growth} /> : <Text tone="muted">{t('noGrowth')}</Text>}
      </Card>
      {summary.projects.length > 1 && (
        <Breakdown
          title={t('byProject')}
          groups={summary.projects}
          renderName={({ projectId }) => getProjectName(projectId)}
        />
      )}
      {summary.projects.length === 1 && summary.sites.length > 1 && (
        <Breakdown
          title={t('bySite')}
          groups={summary.sites}
          renderName={({ siteId }) => getSiteName(siteId)}
        />
      )}
      <Breakdown title={t('bySpecies')} groups={summary.species} renderName={renderSpeciesName} />
    </>
  );
}
