import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';

import type { CalendarDate, Instant, RegistrationType, Ring } from '@common/types.ts';

import { toCalendarDate } from '../calendarDate';
import type { FormAnswers } from '../form/formField';
import { parseTreeCount } from '../input/numberParsing';
import type { NamedSpecies, Registration, RegistrationStatus } from '../registration';
import type { Units } from '../units';
import type { FlowStep } from './flowSteps';
import {
  createTreeDraft,
  createTreeDraftFromSaved,
  getFollowingValues,
  type TreeDraft,
} from './treeDraft';

export interface PlantedSpeciesDraft {
  species: NamedSpecies;
  countText: string;
}

/** A registration as typed, with the step that is open. It is stored as JSON after every change. */
export interface RegistrationDraft {
  id: string;
  createdAt: Instant;
  /** The status to restore when an edit is discarded; null for a new registration. */
  previousStatus: RegistrationStatus | null;
  /** False once the user has left on purpose. True at launch means that the app was killed. */
  isOpen: boolean;
  step: FlowStep;
  /** From then on, finishing a step returns to Review instead of opening the following step. */
  hasReachedReview: boolean;
  type: RegistrationType;
  onSite: boolean;
  projectId: string | null;
  siteId: string | null;
  /** Until the user chooses, the site that contains the position is selected. */
  isProjectChosen: boolean;
  plantDate: CalendarDate;
  keepLocal: boolean;
  singleTree: TreeDraft;
  /** Starts the next single tree after saving. */
  registersAnother: boolean;
  polygon: Ring;
  plantedSpecies: PlantedSpeciesDraft[];
  sampleTrees: TreeDraft[];
  /** The sample tree whose form is open. It joins `sampleTrees` when it is saved. */
  openSampleTree: TreeDraft | null;
  usesRandomPositions: boolean;
  /** The indexes of the random positions that already have a sample tree. */
  visitedPositionIndexes: number[];
  formPageIndex: number;
  answers: FormAnswers;
}

export interface DraftEnvironment {
  createUuid: () => string;
  nowMs: number;
  units: Units;
}

export function createDraft({ createUuid, nowMs, units }: DraftEnvironment): RegistrationDraft {
  return {
    id: createUuid(),
    createdAt: new Date(nowMs).toISOString(),
    previousStatus: null,
    isOpen: true,
    step: 'start',
    hasReachedReview: false,
    type: 'single',
    onSite: true,
    projectId: null,
    siteId: null,
    isProjectChosen: false,
    plantDate: toCalendarDate(nowMs),
    keepLocal: false,
    singleTree: createTreeDraft(createUuid, units),
    registersAnother: false,
    polygon: [],
    plantedSpecies: [],
    sampleTrees: [],
    openSampleTree: null,
    usesRandomPositions: false,
    visitedPositionIndexes: [],
    formPageIndex: 0,
    answers: {},
  };
}

/** The draft of the next single tree, with the choices, species and following tag of `previous`. */
export function createFollowingDraft(
  previous: RegistrationDraft,
  environment: DraftEnvironment,
): RegistrationDraft {
  const draft = createDraft(environment);
  const { onSite, isProjectChosen, plantDate, keepLocal, singleTree } = previous;
  return {
    ...draft,
    ...(isProjectChosen && { projectId: previous.projectId, siteId: previous.siteId }),
    step: 'point',
    onSite,
    isProjectChosen,
    plantDate,
    keepLocal,
    registersAnother: true,
    singleTree: { ...draft.singleTree, ...getFollowingValues(singleTree) },
  };
}

/** A draft's own rows hold no field values, so a draft with any is an edit of a saved record. */
function findSavedStatus({ status, fieldValues }: Registration): RegistrationStatus | null {
  if (status !== 'draft') return status;
  return fieldValues.length > 0 ? 'local' : null;
}

/** Starts an edit. For a draft, it rebuilds what the rows hold, in case its document is damaged. */
export function createDraftFromSaved(
  registration: Registration,
  environment: DraftEnvironment,
): RegistrationDraft {
  const draft = createDraft(environment);
  const { id, createdAt, type, onSite, projectId, siteId, plantDate, keepLocal } = registration;
  const trees = registration.plantLocations.map((tree) =>
    createTreeDraftFromSaved(tree, environment.createUuid, environment.units),
  );
  const singleTree = trees[0] ?? draft.singleTree;
  return {
    ...draft,
    ...{ id, createdAt, type, onSite, projectId, siteId, plantDate, keepLocal },
    previousStatus: findSavedStatus(registration),
    step: 'review',
    hasReachedReview: true,
    isProjectChosen: true,
    ...(type === 'single'
      ? { singleTree: { ...singleTree, point: singleTree.point ?? registration.point } }
      : { sampleTrees: trees }),
    polygon: registration.polygon ?? [],
    plantedSpecies: registration.plantedSpecies.map(({ species, treeCount }) => ({
      species,
      countText: String(treeCount),
    })),
  };
}

export function listDraftTrees(draft: RegistrationDraft): TreeDraft[] {
  return draft.type === 'single' ? [draft.singleTree] : draft.sampleTrees;
}

/** Counts that are not valid yet are left out. */
export function countPlantedTrees(draft: RegistrationDraft): number {
  return sumBy(draft.plantedSpecies, (planted) => parseTreeCount(planted.countText).value ?? 0);
}

/** A damaged location is repaired on the map, because the user has usually left the site. */
export function isLocatedByGps(draft: RegistrationDraft): boolean {
  return draft.onSite && draft.previousStatus !== 'corrupt';
}

export function hasLocation(draft: RegistrationDraft): boolean {
  return draft.singleTree.point !== null || draft.polygon.length > 0;
}

/** A position found on site must not pass for one tapped on the map, nor the other way round. */
export function changeMode(draft: RegistrationDraft, onSite: boolean): RegistrationDraft {
  return {
    ...draft,
    onSite,
    singleTree: { ...draft.singleTree, point: null, accuracyM: null },
    polygon: [],
    sampleTrees: [],
    openSampleTree: null,
    visitedPositionIndexes: [],
  };
}

const POSITION_IN_FLOW = ['step', 'hasReachedReview', 'formPageIndex'];
const FIRST_STEP_CHOICES = ['type', 'onSite', 'projectId', 'siteId', 'isProjectChosen'];

/** Moving between steps is not an entry, nor are the first step's choices in a new draft. */
export function hasDifferentEntries(draft: RegistrationDraft, other: RegistrationDraft): boolean {
  const ignoredKeys = [...POSITION_IN_FLOW, ...(draft.previousStatus ? [] : FIRST_STEP_CHOICES)];
  return !isEqual(omit(draft, ignoredKeys), omit(other, ignoredKeys));
}
