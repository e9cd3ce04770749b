import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import type { Project, Site } from '@/domain/project';
import { useProjects } from '@/hooks/useProjects';

export function useDraftProject({
  projectId,
  siteId,
}: Pick<RegistrationDraft, 'projectId' | 'siteId'>): { project?: Project; site?: Site } {
  const project = useProjects().find(({ id }) => id === projectId);
  return { project, site: project?.sites.find(({ id }) => id === siteId) };
}
