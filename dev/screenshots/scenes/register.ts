import type { Position } from '@common/types.ts';

import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
  buildPlantLocation,
  buildSingleRegistration,
  buildUuid,
  GREVILLEA,
  POINT_INSIDE_SQUARE,
  seedRegistrations,
} from '../../../test/builders';
import {
  buildAreaDraft,
  buildSingleDraft,
  buildTreeDraft,
  NAMED_PRUNUS,
  seedDraft,
} from '../../../test/draftBuilders';
import type { Phone } from '../../../test/support/browser/phone';
import { createDraftScene, type DraftScene } from '../draftScene';
import type { Scene } from '../scene';

const NAMED_GREVILLEA = {
  ...NAMED_PRUNUS,
  speciesId: GREVILLEA.id,
  scientificName: GREVILLEA.scientificName,
};
const SAMPLE_POINTS: Position[] = [
  [36.8002, -1.2993],
  [36.8007, -1.2992],
  [36.8008, -1.2997],
];
const unplacedTree = buildTreeDraft({ point: null });
const area = {
  plantedSpecies: [
    { species: NAMED_PRUNUS, countText: '700' },
    { species: NAMED_GREVILLEA, countText: '300' },
  ],
  sampleTrees: SAMPLE_POINTS.map((point, index) =>
    buildTreeDraft({ point, tag: `A-11${index + 2}` }),
  ),
};
const startDraft = buildSingleDraft({
  step: 'start',
  singleTree: { ...unplacedTree, species: null },
});
const lastTree = buildSingleRegistration({
  createdAt: '2026-06-15T07:00:00.000Z',
  plantLocations: [buildPlantLocation({ tag: 'A-114' })],
});
const pointDraft = buildSingleDraft({ step: 'point', singleTree: unplacedTree });
const treeDraft = buildSingleDraft({
  step: 'tree',
  singleTree: buildTreeDraft({ heightText: '1.236', tag: 'A-115' }),
});
const sampleFormDraft = buildAreaDraft({
  ...area,
  step: 'samples',
  openSampleTree: buildTreeDraft({ point: null, heightText: '1.236', tag: 'A-115' }),
});

const draftScenes: DraftScene[] = [
  { name: 'start', draft: startDraft, expectedText: /GPS is good/ },
  { name: 'start-project', draft: startDraft, hasProjects: true, expectedText: /inside this site/ },
  {
    name: 'start-project-sheet',
    draft: startDraft,
    hasProjects: true,
    buttons: [/Kijabe/],
    expectedText: 'River bend',
  },
  {
    name: 'start-next-tree',
    draft: startDraft,
    hasProjects: true,
    seed: ({ database }) => seedRegistrations(database, [lastTree]),
    expectedText: 'Another like the last',
  },
  {
    name: 'start-ask-location',
    draft: startDraft,
    seed: ({ device }) => (device.location.access = 'undetermined'),
    expectedText: 'Use your location',
  },
  {
    name: 'start-denied',
    draft: startDraft,
    seed: ({ device }) => (device.location.access = 'blocked'),
    expectedText: 'Location is turned off for Rootmark',
  },
  { name: 'point', draft: pointDraft, expectedText: /GPS is good/ },
  {
    name: 'point-searching',
    draft: pointDraft,
    seed: ({ device }) => (device.location.hasSignal = false),
    expectedText: 'Searching for GPS…',
  },
  {
    name: 'point-weak',
    draft: pointDraft,
    seed: ({ device }) => device.location.setPosition(POINT_INSIDE_SQUARE, 48),
    buttons: ['Use my position'],
    expectedText: 'The GPS signal is weak',
  },
  {
    name: 'point-location-off',
    draft: pointDraft,
    seed: ({ device }) => (device.location.access = 'servicesDisabled'),
    expectedText: 'The phone’s location is off',
  },
  { name: 'point-marked', draft: buildSingleDraft({ step: 'point' }), expectedText: /GPS is good/ },
  {
    name: 'point-off-site-empty',
    draft: { ...pointDraft, onSite: false },
    expectedText: 'Tap to zoom in',
  },
  {
    name: 'point-off-site',
    draft: buildSingleDraft({ step: 'point', onSite: false }),
    expectedText: 'Tap where it stands',
  },
  { name: 'tree', draft: treeDraft, buttons: ['Camera'], expectedText: /Photos/ },
  { name: 'tree-photo', draft: treeDraft, buttons: ['Camera', 'Photo 1'], expectedText: 'Remove' },
  {
    name: 'tree-imperial',
    draft: { ...treeDraft, singleTree: buildTreeDraft({ units: 'imperial', heightText: '4.25' }) },
    expectedText: /Saved as/,
  },
  {
    name: 'tree-ask-camera',
    draft: treeDraft,
    seed: ({ device }) => (device.camera.access = 'undetermined'),
    buttons: ['Camera'],
    expectedText: 'Use your camera',
  },
  {
    name: 'tree-tall-and-thin',
    draft: buildSingleDraft({
      step: 'tree',
      singleTree: buildTreeDraft({ heightText: '6', diameterText: '0.5' }),
    }),
    buttons: ['Continue'],
    expectedText: 'Tall and very thin?',
  },
  {
    name: 'tree-errors',
    draft: buildSingleDraft({
      step: 'tree',
      singleTree: buildTreeDraft({ species: null, heightText: '1,2.3', diameterText: '0.04' }),
    }),
    buttons: ['Continue'],
    expectedText: /Must be/,
  },
  {
    name: 'tree-camera-denied',
    draft: treeDraft,
    seed: ({ device }) => (device.camera.access = 'blocked'),
    buttons: ['Camera'],
    expectedText: 'The camera is not allowed',
  },
  {
    name: 'planted',
    draft: buildAreaDraft({ ...area, step: 'planted' }),
    expectedText: 'trees per ha',
  },
  {
    name: 'planted-empty',
    draft: buildAreaDraft({ step: 'planted', plantedSpecies: [] }),
    buttons: ['Continue'],
    expectedText: 'Add at least one species',
  },
  {
    name: 'samples-empty',
    draft: buildAreaDraft({ step: 'samples' }),
    expectedText: 'Skip sample trees',
  },
  {
    name: 'samples',
    draft: buildAreaDraft({ ...area, step: 'samples', usesRandomPositions: true }),
    expectedText: /\d\sm (north|south|east|west)/,
  },
  { name: 'sample-form', draft: sampleFormDraft, expectedText: /Inside the planted area/ },
  {
    name: 'sample-edit',
    draft: { ...sampleFormDraft, openSampleTree: area.sampleTrees[0]! },
    expectedText: 'Sample tree 1',
  },
  {
    name: 'sample-outside',
    draft: sampleFormDraft,
    seed: ({ device }) => device.location.setPosition([36.81, -1.3]),
    buttons: ['Save'],
    expectedText: /This tree is outside/,
  },
  { name: 'review-single', draft: buildSingleDraft(), expectedText: 'Save & upload' },
  { name: 'review-area', draft: buildAreaDraft(area), expectedText: 'Save & upload' },
  {
    name: 'review-incomplete',
    draft: buildSingleDraft({
      singleTree: buildTreeDraft({ heightText: '' }),
      projectId: buildUuid(),
    }),
    expectedText: 'Unknown project',
  },
  { name: 'leave', draft: treeDraft, buttons: ['Close'], expectedText: 'Keep as draft' },
  {
    name: 'resume',
    draft: buildSingleDraft({ isOpen: true }),
    expectedText: 'Continue your registration?',
  },
];

function createEditScene(name: string, record: RegistrationRecord, expectedText: string): Scene {
  return {
    name,
    seed: ({ database }) => seedRegistrations(database, [record]),
    async showState({ page, openScreen }) {
      await openScreen('RegistrationFlow', { registrationId: record.id });
      await page.getByText(expectedText).waitFor();
    },
  };
}

/** Opening a stored draft is a write, which waits for the database or fails on a full disk. */
function createOpeningScene(name: string, setUpPhone: (phone: Phone) => Promise<void>): Scene {
  return {
    name,
    seed: ({ database }) => seedDraft(database, treeDraft),
    async showState(phone) {
      await setUpPhone(phone);
      await phone.openScreen('RegistrationFlow', { registrationId: treeDraft.id });
      await phone.page.getByRole('heading', { name: 'Edit' }).waitFor();
    },
  };
}

export const scenes: Scene[] = [
  ...draftScenes.map(createDraftScene),
  createOpeningScene('loading', (phone) => phone.blockDatabase()),
  createOpeningScene('error', (phone) => phone.setControls({ isDiskFull: true })),
  createEditScene('edit', buildSingleRegistration(), 'Save & upload'),
  createEditScene(
    'edit-blocked',
    buildSingleRegistration({ status: 'uploaded', platformId: 'RM-7K4Q2M' }),
    'This registration cannot be edited',
  ),
];
