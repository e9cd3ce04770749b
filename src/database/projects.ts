import type { Boundary } from '@common/types.ts';

import type { Project } from '@/domain/project';

import type { Reader } from './database';

export async function readProjects(reader: Reader): Promise<Project[]> {
  const projects = await reader.selectRows<{ id: string; name: string; boundary: string | null }>(
    'SELECT id, name, boundary FROM projects ORDER BY name COLLATE NOCASE',
  );
  const sites = await reader.selectRows<{
    id: string;
    projectId: string;
    name: string;
    boundary: string;
  }>('SELECT id, project_id AS projectId, name, boundary FROM sites ORDER BY name COLLATE NOCASE');

  return projects.map((project) => ({
    ...project,
    boundary: project.boundary === null ? null : (JSON.parse(project.boundary) as Boundary),
    sites: sites
      .filter((site) => site.projectId === project.id)
      .map((site) => ({ ...site, boundary: JSON.parse(site.boundary) as Boundary })),
  }));
}
