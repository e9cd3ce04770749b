import { MIN_VERTEX_COUNT } from '@common/limits.ts';

import { isCalendarDate } from '../calendarDate';
import { areAnswersValid, listFormPages } from '../form/formAnswers';
import type { FormField } from '../form/formField';
import { findPolygonProblem, isPointInRing } from '../geometry';
import { parseTreeCount } from '../input/numberParsing';
import { isKnownSpecies } from '../species/namedSpecies';
import type { FlowStep } from './flowSteps';
import { countPlantedTrees, type RegistrationDraft } from './registrationDraft';
import { parseTreeValues, type TreeDraft } from './treeDraft';

export function listSteps(draft: RegistrationDraft, fields: FormField[]): FlowStep[] {
  const areaSteps: FlowStep[] = draft.onSite
    ? ['polygon', 'planted', 'samples']
    : ['polygon', 'planted'];
  return [
    'start',
    ...(draft.type === 'single' ? (['point', 'tree'] as const) : areaSteps),
    ...(listFormPages(fields).length > 0 ? (['form'] as const) : []),
    'review',
  ];
}

export function isSampleTreeComplete(draft: RegistrationDraft, tree: TreeDraft): boolean {
  return (
    parseTreeValues(tree) !== null &&
    tree.point !== null &&
    draft.polygon.length >= MIN_VERTEX_COUNT &&
    isPointInRing(tree.point, draft.polygon)
  );
}

function isPlantingComplete(draft: RegistrationDraft): boolean {
  return (
    isCalendarDate(draft.plantDate) &&
    draft.plantedSpecies.every(
      ({ species, countText }) => isKnownSpecies(species) && !parseTreeCount(countText).error,
    ) &&
    countPlantedTrees(draft) >= Math.max(1, draft.sampleTrees.length)
  );
}

export function isStepComplete(
  draft: RegistrationDraft,
  fields: FormField[],
  step: FlowStep,
): boolean {
  switch (step) {
    case 'start':
    case 'review':
      return true;
    case 'point':
      return draft.singleTree.point !== null;
    case 'tree':
      return parseTreeValues(draft.singleTree) !== null && isCalendarDate(draft.plantDate);
    case 'polygon':
      return findPolygonProblem(draft.polygon) === null;
    case 'planted':
      return isPlantingComplete(draft);
    case 'samples':
      return (
        draft.openSampleTree === null &&
        draft.sampleTrees.every((tree) => isSampleTreeComplete(draft, tree))
      );
    case 'form':
      return areAnswersValid(fields, draft.answers);
  }
}

/** Null when the draft can be saved. */
export function findIncompleteStep(draft: RegistrationDraft, fields: FormField[]): FlowStep | null {
  return listSteps(draft, fields).find((step) => !isStepComplete(draft, fields, step)) ?? null;
}

export function getNextStep(draft: RegistrationDraft, fields: FormField[]): FlowStep {
  if (draft.hasReachedReview) return findIncompleteStep(draft, fields) ?? 'review';
  const steps = listSteps(draft, fields);
  return steps[steps.indexOf(draft.step) + 1] ?? 'review';
}

/** Null when going back leaves the flow. An edit starts at Review, so its steps return there. */
export function getPreviousStep(draft: RegistrationDraft, fields: FormField[]): FlowStep | null {
  if (draft.previousStatus !== null) return draft.step === 'review' ? null : 'review';
  const steps = listSteps(draft, fields);
  return steps[steps.indexOf(draft.step) - 1] ?? null;
}
