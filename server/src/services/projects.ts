import type { ServerContext } from '../context.ts';
import { selectProjectList } from '../db/projectList.ts';
import type { Member } from '../db/sessions.ts';
import type { ProjectList } from '../schemas/projects.ts';

export function listMemberProjects({ pool }: ServerContext, member: Member): Promise<ProjectList> {
  return selectProjectList(pool, member.organizationId);
}
