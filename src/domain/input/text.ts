/** Trims `text` and removes U+0000, which a paste can carry and PostgreSQL cannot store. */
export function cleanText(text: string): string {
  return text.replaceAll('\u0000', '').trim();
}
