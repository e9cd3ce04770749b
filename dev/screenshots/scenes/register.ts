import type { Position } from '@common/types.ts';

import type { RegistrationDraft } from '@/domain/draft/registrationDraft';
import type { RegistrationRecord } from '@/domain/registrationRecord';

import {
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
import type { FakeDevice } from '../../../test/fakes/device';
import { FAKE_PROJECTS, FAKE_SITES } from '../../../test/fakes/server/fixtures';
import { pressButton } from '../../../test/support/browser/controls';
import { seedProjects } from '../../../test/support/projects';
import type { Scene } from '../scene';

const { northRidge, riverBend } = FAKE_SITES;

interface DraftScene {
  name: string;
  draft: RegistrationDraft;
  setUpDevice?: (device: FakeDevice) => void;
  hasProjects?: boolean;
  /** Pressed in this order. */
  buttons?: (string | RegExp)[];
  expectedText: string | RegExp;
}

function createScene(scene: DraftScene): Scene {
  const { name, draft, setUpDevice, hasProjects, buttons = [], expectedText } = scene;
  return {
    name,
    async seed({ device, database }) {
      device.location.setPosition(POINT_INSIDE_SQUARE, 4);
      setUpDevice?.(device);
      await seedDraft(database, draft);
      if (!hasProjects) return;
      await seedProjects(database, [FAKE_PROJECTS.kijabe], [northRidge, riverBend]);
    },
    async showState({ page, openScreen }) {
      if (!draft.isOpen) await openScreen('RegistrationFlow', { registrationId: draft.id });
      for (const name of buttons) await pressButton(page, name);
      await page.getByText(expectedText).last().waitFor();
    },
  };
}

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
const startDraft = buildSingleDraft({ step: 'start', singleTree: unplacedTree });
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
    name: 'start-ask-location',
    draft: startDraft,
    setUpDevice: (device) => (device.location.access = 'undetermined'),
    expectedText: 'Use your location',
  },
  {
    name: 'start-denied',
    draft: startDraft,
    setUpDevice: (device) => (device.location.access = 'blocked'),
    expectedText: 'Location is turned off for Rootmark',
  },
  { name: 'point', draft: pointDraft, expectedText: /GPS is good/ },
  {
    name: 'point-searching',
    draft: pointDraft,
    setUpDevice: (device) => (device.location.hasSignal = false),
    expectedText: 'Searching for GPS…',
  },
  {
    name: 'point-weak',
    draft: pointDraft,
    setUpDevice: (device) => device.location.setPosition(POINT_INSIDE_SQUARE, 48),
    buttons: ['Use my position'],
    expectedText: 'The GPS signal is weak',
  },
  {
    name: 'point-off-site',
    draft: buildSingleDraft({ step: 'point', onSite: false }),
    expectedText: 'Tap where it stands',
  },
  { name: 'tree', draft: treeDraft, buttons: ['Camera'], expectedText: /Photos/ },
  { name: 'tree-photo', draft: treeDraft, buttons: ['Camera', 'Photo 1'], expectedText: 'Remove' },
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
    setUpDevice: (device) => (device.camera.access = 'blocked'),
    buttons: ['Camera'],
    expectedText: 'The camera is not allowed',
  },
  {
    name: 'planted',
    draft: buildAreaDraft({ ...area, step: 'planted' }),
    expectedText: 'trees per ha',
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
    name: 'sample-outside',
    draft: sampleFormDraft,
    setUpDevice: (device) => device.location.setPosition([36.81, -1.3]),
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

export const scenes: Scene[] = [
  ...draftScenes.map(createScene),
  createEditScene('edit', buildSingleRegistration(), 'Save & upload'),
  createEditScene(
    'edit-blocked',
    buildSingleRegistration({ status: 'uploaded', platformId: 'RM-7K4Q2M' }),
    'This registration cannot be edited',
  ),
];
