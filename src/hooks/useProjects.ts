import { readProjects } from '@/database/projects';
import type { Project } from '@/domain/project';

import { useDatabaseQuery } from './useDatabaseQuery';

const NO_PROJECTS: Project[] = [];

export function useProjects(): Project[] {
  const query = useDatabaseQuery({
    key: ['projects'],
    topics: ['projects'],
    readData: readProjects,
  });
  return query.data ?? NO_PROJECTS;
}
