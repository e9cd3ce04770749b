/**
 * Reduces a name or a query to lowercase words without accents, punctuation or the hybrid sign.
 * The result holds only letters, digits and single spaces, so it is safe in a search pattern.
 */
export function normalizeSpeciesName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/ (x )+/g, ' ');
}
