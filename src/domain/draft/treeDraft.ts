import { MAX_LABEL_LENGTH } from '@common/limits.ts';
import type { CalendarDate, Instant, Position } from '@common/types.ts';

import { isCalendarDate, toCalendarDate } from '../calendarDate';
import {
  formatDiameterInput,
  formatHeightInput,
  parseDiameter,
  parseHeight,
} from '../input/sizeInput';
import { suggestNextTag } from '../input/tags';
import { cleanText } from '../input/text';
import type { NamedSpecies, PlantLocation } from '../registration';
import { isKnownSpecies } from '../species/namedSpecies';
import type { Units } from '../units';

/** A tree as typed. Its photos are stored under `measurementId`. */
export interface TreeDraft {
  id: string;
  measurementId: string;
  point: Position | null;
  accuracyM: number | null;
  species: NamedSpecies | null;
  /** The units of the two texts, which a later change of the setting must not reinterpret. */
  units: Units;
  heightText: string;
  diameterText: string;
  tag: string;
  /** Set when the user finishes the tree's form. */
  takenAt: Instant | null;
  /** The local date of `takenAt`, which a later change of time zone must not move. */
  visitDate: CalendarDate | null;
}

export interface TreeValues {
  species: NamedSpecies;
  heightM: number;
  diameterCm: number;
  tag: string | null;
}

export function createTreeDraft(createUuid: () => string, units: Units): TreeDraft {
  return {
    id: createUuid(),
    measurementId: createUuid(),
    point: null,
    accuracyM: null,
    species: null,
    units,
    heightText: '',
    diameterText: '',
    tag: '',
    takenAt: null,
    visitDate: null,
  };
}

export function createTreeDraftFromSaved(
  tree: PlantLocation,
  createUuid: () => string,
  units: Units,
): TreeDraft {
  const initial = tree.measurements.find((measurement) => measurement.status === 'initial');
  return {
    id: tree.id,
    measurementId: initial?.id ?? createUuid(),
    point: tree.point,
    accuracyM: tree.accuracyM,
    species: isKnownSpecies(tree.species) ? tree.species : null,
    units,
    heightText: initial?.heightM ? formatHeightInput(initial.heightM, units) : '',
    diameterText: initial?.diameterCm ? formatDiameterInput(initial.diameterCm, units) : '',
    tag: tree.tag ?? '',
    takenAt: initial?.takenAt ?? null,
    visitDate: initial && isCalendarDate(initial.visitDate) ? initial.visitDate : null,
  };
}

/** What the next tree of a series takes from `previous`: its species and the following tag. */
export function getFollowingValues(previous: {
  species: NamedSpecies | null;
  tag: string | null;
}): Pick<TreeDraft, 'species' | 'tag'> {
  return { species: previous.species, tag: suggestNextTag(previous.tag ?? '') ?? '' };
}

/** A tree keeps the time at which its form was first finished. */
export function setMeasurementTime(tree: TreeDraft, nowMs: number): TreeDraft {
  if (tree.takenAt !== null) return tree;
  return { ...tree, takenAt: new Date(nowMs).toISOString(), visitDate: toCalendarDate(nowMs) };
}

export function isTagTooLong(tag: string): boolean {
  return cleanText(tag).length > MAX_LABEL_LENGTH;
}

/** The values to store, or null while any of them is missing or invalid. */
export function parseTreeValues(tree: TreeDraft): TreeValues | null {
  const heightM = parseHeight(tree.heightText, tree.units).value;
  const diameterCm = parseDiameter(tree.diameterText, tree.units).value;
  if (!tree.species || heightM === null || diameterCm === null || isTagTooLong(tree.tag)) {
    return null;
  }
  return { species: tree.species, heightM, diameterCm, tag: cleanText(tree.tag) || null };
}
