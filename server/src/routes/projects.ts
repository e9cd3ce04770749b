import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { getMember, requireMember } from '../http/authentication.ts';
import { listMemberProjects } from '../services/projects.ts';

export function createProjectsRouter(context: ServerContext): Router {
  return Router().get('/projects', requireMember(context), async (_request, response) => {
    response.json(await listMemberProjects(context, getMember(response)));
  });
}
