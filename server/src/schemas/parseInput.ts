import type { z } from 'zod';

import { ApiError } from '../errors.ts';

/** Returns the parsed input, or throws `invalid_request` naming the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.infer<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw new ApiError('invalid_request', `${field}: ${issue?.message}`, field);
}
