import { z } from 'zod';

import { MAX_LABEL_LENGTH } from '../../../common/limits.ts';

/** Text that PostgreSQL can store: it rejects U+0000 and unpaired surrogates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => text.isWellFormed() && !text.includes('\0'),
      'must not contain U+0000 or an unpaired surrogate',
    );
}

export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);

export const uuidSchema = z.guid().toLowerCase();

export const calendarDateSchema = z.iso
  .date()
  .refine((date) => !date.startsWith('0000'), 'must be in the year 0001 or later');

/** Accepts any UTC offset, and yields UTC with milliseconds. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((instant) => new Date(instant).toISOString())
  .refine((instant) => /^[1-9]\d{3}-/.test(instant), 'must be in the years 1000 to 9999');

export const positionSchema = z
  .tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)])
  .meta({ id: 'Position', description: '[longitude, latitude] in WGS84 degrees.' });

export const idParamsSchema = z.object({ id: uuidSchema });
