import { OperatorError } from '../errors.ts';
import { labelSchema } from '../schemas/primitives.ts';

export function parseDisplayName(subject: 'organization' | 'project', name: string): string {
  const result = labelSchema.trim().min(1).safeParse(name.normalize());
  if (result.success) return result.data;
  throw new OperatorError(`The ${subject} name must be 1 to ${labelSchema.maxLength} characters.`);
}
