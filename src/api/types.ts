import type { components } from './schema';

/** The request and reply shapes, generated from the server's OpenAPI document. */
export type Schemas = components['schemas'];
