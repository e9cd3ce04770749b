import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/base';
import type { ProgressGroup, ReportScope } from '@/domain/monitoring/progressReport';

import { useScopeNames } from './useScopeNames';

interface ScopeSelectProps {
  label: string;
  allLabel: string;
  ids: (string | null)[];
  getName: (id: string | null) => string;
  /** Undefined selects all. */
  selectedId: string | null | undefined;
  onSelect: (id: string | null | undefined) => void;
}

/** Renders nothing when there is no choice to make. */
function ScopeSelect({ label, allLabel, ids, getName, selectedId, onSelect }: ScopeSelectProps) {
  const choices = [undefined, ...uniq(ids)];
  if (choices.length <= 2 && selectedId === undefined) return null;
  return (
    <SelectField
      label={label}
      options={choices.map((id, index) => ({
        value: index,
        label: id === undefined ? allLabel : getName(id),
      }))}
      value={choices.indexOf(selectedId)}
      onChange={(index) => onSelect(choices[index])}
    />
  );
}

interface ScopeFieldsProps {
  groups: ProgressGroup[];
  scope: ReportScope;
  onChange: (scope: ReportScope) => void;
}

export function ScopeFields({ groups, scope, onChange }: ScopeFieldsProps): ReactElement {
  const { t } = useTranslation('report');
  const { getProjectName, getSiteName } = useScopeNames();
  const projectIds = uniq(groups.map((group) => group.projectId));
  const projectId = projectIds.length === 1 ? projectIds[0] : scope.projectId;

  return (
    <>
      <ScopeSelect
        label={t('scope.project')}
        allLabel={t('scope.allProjects')}
        ids={projectIds}
        getName={getProjectName}
        selectedId={scope.projectId}
        onSelect={(id) => onChange({ projectId: id })}
      />
      <ScopeSelect
        label={t('scope.site')}
        allLabel={t('scope.allSites')}
        ids={groups.filter((group) => group.projectId === projectId).map((group) => group.siteId)}
        getName={getSiteName}
        selectedId={scope.siteId}
        onSelect={(siteId) => onChange({ ...scope, siteId })}
      />
    </>
  );
}
