import minBy from 'lodash/minBy';

import { calculateDistanceM } from '@common/geometry.ts';
import { MAX_SAMPLE_TREE_COUNT } from '@common/limits.ts';
import type { Position } from '@common/types.ts';

import { countPlantedTrees, type RegistrationDraft } from './registrationDraft';
import { generateSamplePositions, suggestSampleCount } from './sampling';
import { getFollowingValues, type TreeDraft } from './treeDraft';

export interface SampleTarget {
  index: number;
  point: Position;
}

/** The random positions that still lack a sample tree. */
export function listSampleTargets(
  draft: Pick<
    RegistrationDraft,
    'id' | 'polygon' | 'usesRandomPositions' | 'visitedPositionIndexes'
  >,
  targetCount: number,
): SampleTarget[] {
  if (!draft.usesRandomPositions) return [];
  return generateSamplePositions(draft.polygon, targetCount, draft.id)
    .map((point, index) => ({ point, index }))
    .filter((target) => !draft.visitedPositionIndexes.includes(target.index));
}

export function findNearestTarget(
  targets: SampleTarget[],
  point: Position,
): SampleTarget | undefined {
  return minBy(targets, (target) => calculateDistanceM(point, target.point));
}

export function findSampleLimit(draft: RegistrationDraft): 'limit' | 'allPlanted' | null {
  if (draft.sampleTrees.length >= MAX_SAMPLE_TREE_COUNT) return 'limit';
  return draft.sampleTrees.length >= countPlantedTrees(draft) ? 'allPlanted' : null;
}

/** Starts `blankTree` with the previous sample's species and the following tag. */
export function openNextSampleTree(
  draft: RegistrationDraft,
  blankTree: TreeDraft,
): RegistrationDraft {
  const previous = draft.sampleTrees.at(-1);
  const onlySpecies = draft.plantedSpecies.length === 1 ? draft.plantedSpecies[0]?.species : null;
  const values = previous ? getFollowingValues(previous) : { species: onlySpecies ?? null };
  return { ...draft, openSampleTree: { ...blankTree, ...values } };
}

/** Replaces the sample with the same ID, or appends `tree` and marks the nearest target visited. */
export function saveSampleTree(
  draft: RegistrationDraft,
  tree: TreeDraft & { point: Position },
): RegistrationDraft {
  if (draft.sampleTrees.some((sample) => sample.id === tree.id)) {
    const sampleTrees = draft.sampleTrees.map((sample) => (sample.id === tree.id ? tree : sample));
    return { ...draft, sampleTrees, openSampleTree: null };
  }
  const targets = listSampleTargets(draft, suggestSampleCount(countPlantedTrees(draft)));
  const target = findNearestTarget(targets, tree.point);
  return {
    ...draft,
    sampleTrees: [...draft.sampleTrees, tree],
    openSampleTree: null,
    visitedPositionIndexes: [...draft.visitedPositionIndexes, ...(target ? [target.index] : [])],
  };
}
