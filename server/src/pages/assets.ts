import { createRequire } from 'node:module';
import path from 'node:path';

import express, { Router } from 'express';

import { SERVER_DIRECTORY } from '../paths.ts';

/** A file of each package, whose directory is served at /assets/<name>. */
const PACKAGE_FILES = {
  inter: '@fontsource/inter/400.css',
  poppins: '@fontsource/poppins/600.css',
  leaflet: 'leaflet/dist/leaflet.js',
  topojson: 'topojson-client/dist/topojson-client.js',
  atlas: 'world-atlas/countries-110m.json',
};

export function createAssetsRouter(): Router {
  const { resolve } = createRequire(import.meta.url);
  const router = Router();
  for (const [name, file] of Object.entries(PACKAGE_FILES)) {
    router.use(`/${name}`, express.static(path.dirname(resolve(file)), { maxAge: '7d' }));
  }
  return router.use(express.static(path.join(SERVER_DIRECTORY, 'public')));
}
