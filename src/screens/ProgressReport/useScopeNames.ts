import { useTranslation } from 'react-i18next';

import { useProjects } from '@/hooks/useProjects';

interface ScopeNames {
  getProjectName: (id: string | null) => string;
  getSiteName: (id: string | null) => string;
}

export function useScopeNames(): ScopeNames {
  const { t } = useTranslation('report');
  const projects = useProjects();
  const sites = projects.flatMap((project) => project.sites);

  return {
    getProjectName: (id) =>
      projects.find((project) => project.id === id)?.name ?? t('scope.noProject'),
    getSiteName: (id) => sites.find((site) => site.id === id)?.name ?? t('scope.noSite'),
  };
}
