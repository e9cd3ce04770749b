import { Router } from 'express';

import type { ServerContext } from '../context.ts';

export function createSpeciesRouter(context: ServerContext): Router {
  void context;
  return Router();
}
