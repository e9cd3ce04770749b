import type { PageView } from './renderPage.ts';

const NOT_FOUND = {
  heading: 'Page not found',
  title: 'There is nothing at this address',
  text: 'Check the link or the ID. The record may also have been withdrawn, or its project may not be public.',
  hasLookup: true,
};

const BAD_REQUEST = {
  heading: 'This link does not work',
  title: 'Part of the address is not valid',
  text: 'Check that you copied the whole link, or find the page from the list of organizations.',
};

const SERVER_FAILURE = {
  heading: 'Something went wrong',
  title: 'This page cannot be shown right now',
  text: 'The problem is on our side. Reload the page in a few minutes.',
};

export function createProblemView(status: number): PageView {
  const clientProblem = status === 404 ? NOT_FOUND : BAD_REQUEST;
  const problem = status >= 500 ? SERVER_FAILURE : clientProblem;
  return { template: 'problem', lead: '', breadcrumbs: [], ...problem };
}
