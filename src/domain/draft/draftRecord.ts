import { removeDuplicateVertices } from '@common/geometry.ts';
import { MIN_VERTEX_COUNT } from '@common/limits.ts';
import type { Instant } from '@common/types.ts';

import { isInstant, toCalendarDate } from '../calendarDate';
import { parseTreeCount } from '../input/numberParsing';
import type { FieldValue, RegistrationStatus } from '../registration';
import type { PlantLocationRecord, RegistrationRecord } from '../registrationRecord';
import { listDraftTrees, type RegistrationDraft } from './registrationDraft';
import { parseTreeValues, type TreeDraft } from './treeDraft';

interface RecordOptions {
  ownerId: string | null;
  status: RegistrationStatus;
  fieldValues: FieldValue[];
  now: Instant;
  /** Replaces times later than `now`. Set it only when they, not the clock, are known to be wrong. */
  replacesFutureTimes?: boolean;
}

function resolveInstant(instant: Instant | null, options: RecordOptions): Instant {
  const { now, replacesFutureTimes } = options;
  if (instant === null || !isInstant(instant)) return now;
  return replacesFutureTimes && instant > now ? now : instant;
}

function buildPlantLocations(tree: TreeDraft, options: RecordOptions): PlantLocationRecord[] {
  const values = parseTreeValues(tree);
  if (!values || !tree.point) return [];
  const takenAt = resolveInstant(tree.takenAt, options);
  const storedVisitDate = takenAt === tree.takenAt ? tree.visitDate : null;
  const { species, heightM, diameterCm, tag } = values;
  return [
    {
      id: tree.id,
      point: tree.point,
      accuracyM: tree.accuracyM,
      speciesId: species.speciesId,
      speciesName: species.speciesName,
      tag,
      platformId: null,
      measurements: [
        {
          id: tree.measurementId,
          takenAt,
          visitDate: storedVisitDate ?? toCalendarDate(Date.parse(takenAt)),
          alive: true,
          heightM,
          diameterCm,
          deathCause: null,
          status: 'initial',
        },
      ],
    },
  ];
}

/** Leaves out whatever is incomplete, so it also describes an unfinished draft to the list. */
export function buildRecord(draft: RegistrationDraft, options: RecordOptions): RegistrationRecord {
  const { ownerId, status, fieldValues, now } = options;
  const { id, type, onSite, projectId, siteId, plantDate, keepLocal } = draft;
  const isSingle = type === 'single';
  const polygon = removeDuplicateVertices(draft.polygon);
  const plantedSpecies = draft.plantedSpecies.flatMap(({ species, countText }) => {
    const treeCount = parseTreeCount(countText).value;
    const { speciesId, speciesName } = species;
    return treeCount === null ? [] : { speciesId, speciesName, treeCount };
  });

  return {
    ...{ id, type, onSite, projectId, siteId, plantDate, keepLocal, ownerId, status, fieldValues },
    authorId: null,
    platformId: null,
    createdAt: resolveInstant(draft.createdAt, options),
    updatedAt: now,
    point: isSingle ? draft.singleTree.point : null,
    polygon: !isSingle && polygon.length >= MIN_VERTEX_COUNT ? polygon : null,
    plantedSpecies: isSingle ? [] : plantedSpecies,
    plantLocations: listDraftTrees(draft).flatMap((tree) => buildPlantLocations(tree, options)),
  };
}
