import { screen } from '@testing-library/react-native';

import type { Position } from '@common/types.ts';

import { buildUuid } from '../builders';
import { buildAreaDraft, buildSingleDraft } from '../draftBuilders';
import { FAKE_SITES } from '../fakes/server';
import { pressControl } from '../support/controls';
import { seedProjects } from '../support/projects';
import {
  fillTreeForm,
  markTreeOnSite,
  movePhone,
  openStoredDraft,
  saveFromTreeForm,
  startRegistration,
} from '../support/registrationFlow';

const { northRidge, riverBend } = FAKE_SITES;
const POINT_IN_RIVER_BEND: Position = [36.87, -1.37];
const WITH_PROJECTS = { seed: ({ database }) => seedProjects(database) };

async function startInRiverBend() {
  const app = await startRegistration(WITH_PROJECTS);
  await movePhone(app, POINT_IN_RIVER_BEND);
  await screen.findByText('River bend · you are inside this site');
  return app;
}

async function saveTree(app) {
  await markTreeOnSite();
  await fillTreeForm();
  return saveFromTreeForm(app);
}

it('preselects the site that the user stands in', async () => {
  const app = await startInRiverBend();

  expect(await saveTree(app)).toMatchObject({
    projectId: riverBend.projectId,
    siteId: riverBend.id,
  });
});

it('keeps the choice of no project inside a site', async () => {
  const app = await startInRiverBend();
  await pressControl(/Kijabe Escarpment/);
  await pressControl(/No project/, 'radio');

  expect(await saveTree(app)).toMatchObject({ projectId: null, siteId: null });
});

it('selects the site that contains an area drawn off site', async () => {
  await openStoredDraft(buildAreaDraft({ step: 'planted', onSite: false }), WITH_PROJECTS);

  await pressControl('Continue');

  expect(await screen.findByText(northRidge.name)).toBeOnTheScreen();
});

it('says so at Review when the chosen site is no longer on the phone', async () => {
  const choice = { projectId: northRidge.projectId, siteId: buildUuid(), isProjectChosen: true };

  await openStoredDraft(buildSingleDraft(choice), WITH_PROJECTS);

  await screen.findByText('Kijabe Escarpment');
  expect(screen.getByText(/no longer on this phone/)).toBeOnTheScreen();
});
