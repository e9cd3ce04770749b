import compression from 'compression';
import { Router } from 'express';

import type { ServerContext } from '../context.ts';
import { parseInput } from '../schemas/parseInput.ts';
import { speciesQuerySchema } from '../schemas/species.ts';
import { readCataloguePage, searchCatalogue } from '../services/catalogue.ts';

export function createSpeciesRouter(context: ServerContext): Router {
  // The first download is often made on mobile data, and level 9 makes it 7% smaller.
  return Router().get('/species', compression({ level: 9 }), async (request, response) => {
    const { cursor, q } = parseInput(speciesQuerySchema, request.query);
    response.json(
      await (q === undefined ? readCataloguePage(context, cursor) : searchCatalogue(context, q)),
    );
  });
}
