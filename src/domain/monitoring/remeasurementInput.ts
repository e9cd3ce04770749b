import { z } from 'zod';

import { DEATH_CAUSES, type CalendarDate } from '@common/types.ts';

import {
  formatDiameterInput,
  formatHeightInput,
  parseDiameter,
  parseHeight,
} from '../input/sizeInput';
import type { Measurement } from '../registration';
import { UNIT_SYSTEMS, type Units } from '../units';

/** The remeasurement form as typed, in `units`. */
export const remeasurementInputSchema = z.object({
  alive: z.boolean(),
  heightText: z.string(),
  diameterText: z.string(),
  deathCause: z.enum(DEATH_CAUSES).nullable(),
  units: z.enum(UNIT_SYSTEMS),
});
export type RemeasurementInput = z.infer<typeof remeasurementInputSchema>;

export interface RemeasurementDraft {
  /** The owner of the draft's photos, and the ID of the measurement once it is saved. */
  id: string;
  startDate: CalendarDate;
  /** Null before the first change, and when the stored input is unreadable. */
  input: RemeasurementInput | null;
}

/** By plant location ID. */
export type RemeasurementDrafts = Record<string, RemeasurementDraft>;

export type RemeasurementValues = Pick<
  Measurement,
  'alive' | 'heightM' | 'diameterCm' | 'deathCause'
>;

/** Continues `draft`, converting its sizes if the units setting has changed since it was typed. */
export function createRemeasurementInput(
  draft: RemeasurementInput | null,
  units: Units,
): RemeasurementInput {
  if (!draft) return { alive: true, heightText: '', diameterText: '', deathCause: null, units };
  if (draft.units === units) return draft;
  const heightM = parseHeight(draft.heightText, draft.units).value;
  const diameterCm = parseDiameter(draft.diameterText, draft.units).value;
  return {
    ...draft,
    heightText: heightM === null ? '' : formatHeightInput(heightM, units),
    diameterText: diameterCm === null ? '' : formatDiameterInput(diameterCm, units),
    units,
  };
}

/** Null while a living tree lacks valid sizes, or a dead tree lacks a cause. */
export function parseRemeasurementInput(input: RemeasurementInput): RemeasurementValues | null {
  const { alive, deathCause, units } = input;
  if (!alive) return deathCause && { alive, heightM: null, diameterCm: null, deathCause };
  const heightM = parseHeight(input.heightText, units).value;
  const diameterCm = parseDiameter(input.diameterText, units).value;
  if (heightM === null || diameterCm === null) return null;
  return { alive, heightM, diameterCm, deathCause: null };
}
