import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { selectProjectList } from '../db/projectList.ts';
import { getMember, requireMember } from '../http/authentication.ts';

export function createProjectsRouter(context: ServerContext): Router {
  return Router().get('/projects', requireMember(context), async (_request, response) => {
    response.json(await selectProjectList(context.pool, getMember(response).organizationId));
  });
}
