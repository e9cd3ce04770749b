import type { FieldValueType } from '@common/types.ts';

export type FormFieldType = FieldValueType | 'gap';

export interface FormField {
  id: string;
  /** Zero-based. */
  page: number;
  order: number;
  type: FormFieldType;
  label: string;
  key: string;
  defaultValue: string | null;
  required: boolean;
  isPublic: boolean;
  /** A static field is not asked: `staticValue` is applied to every new registration. */
  isStatic: boolean;
  staticValue: string | null;
  /** The choices of a dropdown. */
  options: string[];
}

/** The text of each answer by field ID. Yes or no is `yes` or `no`; a date is `YYYY-MM-DD`. */
export type FormAnswers = Record<string, string>;
