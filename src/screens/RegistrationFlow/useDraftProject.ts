import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import type { Project, Site } from '@/domain/project';
import { useProjects } from '@/hooks/useProjects';

interface DraftProject {
  project?: Project;
  site?: Site;
  /** True when the chosen project or site has left the phone, so the server may refuse it. */
  isUnknown: boolean;
}

export function useDraftProject({
  projectId,
  siteId,
}: Pick<RegistrationDraft, 'projectId' | 'siteId'>): DraftProject {
  const project = useProjects().find(({ id }) => id === projectId);
  const site = project?.sites.find(({ id }) => id === siteId);
  const isUnknown = (projectId !== null && !project) || (siteId !== null && !site);
  return { project, site, isUnknown };
}
