import { MAX_TREES_PER_SPECIES } from '@common/limits.ts';

export type ParseErrorCode = 'required' | 'invalid' | 'out_of_range';

export type ParseResult<Value = number> =
  { value: Value; error: null } | { value: null; error: ParseErrorCode };

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([\s,.'’])\d{3}(\2\d{3})*)$/;

/** Trims `text`, and writes its decimal separator and minus sign as `Number` reads them. */
export function normalizeDecimal(text: string): string {
  return text.trim().replace(',', '.').replace('−', '-');
}

/** Accepts a point or a comma as the decimal separator, and no grouping or exponent. */
export function parseDecimal(text: string): ParseResult {
  const normalized = normalizeDecimal(text);
  if (normalized === '') return { value: null, error: 'required' };
  if (!DECIMAL_PATTERN.test(normalized)) return { value: null, error: 'invalid' };
  const value = Number(normalized);
  return Number.isFinite(value) ? { value, error: null } : { value: null, error: 'out_of_range' };
}

/** A whole number from 1. A separator is accepted only between groups of three digits. */
export function parseTreeCount(text: string): ParseResult {
  const trimmed = text.trim();
  if (trimmed === '') return { value: null, error: 'required' };
  if (!WHOLE_NUMBER_PATTERN.test(trimmed)) return { value: null, error: 'invalid' };
  const value = Number(trimmed.replace(/\D/g, ''));
  return value >= 1 && value <= MAX_TREES_PER_SPECIES
    ? { value, error: null }
    : { value: null, error: 'out_of_range' };
}
