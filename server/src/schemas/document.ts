import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';

import { authOperations } from './auth.ts';
import { changeFeedOperations } from './changeFeed.ts';
import { healthOperations } from './health.ts';
import { measurementOperations } from './measurements.ts';
import { photoOperations } from './photos.ts';
import { projectOperations } from './projects.ts';
import { registrationOperations } from './registrations.ts';
import { reportOperations } from './reports.ts';
import { speciesOperations } from './species.ts';

export function createOpenApiDocument(): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', { type: 'http', scheme: 'bearer' });
  [
    ...healthOperations,
    ...authOperations,
    ...projectOperations,
    ...speciesOperations,
    ...photoOperations,
    ...registrationOperations,
    ...changeFeedOperations,
    ...measurementOperations,
    ...reportOperations,
  ].forEach((operation) => registry.registerPath(operation));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Rootmark API', version: '1.1.0' },
  });
}
