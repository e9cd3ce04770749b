import path from 'node:path';

import { Eta } from 'eta';
import type { Response } from 'express';
import { contentSecurityPolicy } from 'helmet';

import { SERVER_DIRECTORY } from '../paths.ts';
import type { PageLink } from './links.ts';

/** What the layout needs, and whatever else the template reads. */
export interface PageView extends Record<string, unknown> {
  template: 'overview' | 'organization' | 'project' | 'plantings' | 'registration' | 'problem';
  heading: string;
  lead: string;
  breadcrumbs: PageLink[];
}

const eta = new Eta({ views: path.join(SERVER_DIRECTORY, 'templates'), cache: true });

/** Nothing inline and nothing from another host. */
export const setPagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'self'"],
  },
});

export function renderPage(response: Response, view: PageView): void {
  response.type('html').send(eta.render(view.template, view));
}
