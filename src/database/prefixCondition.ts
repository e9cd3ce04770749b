/** An indexable range condition for the texts in `column` that start with `prefix`. */
export function buildPrefixCondition(column: string, prefix: string): string {
  // U+10FFFF sorts after every other character.
  return `${column} >= ${prefix} AND ${column} < ${prefix} || char(1114111)`;
}
