import type { NamedSpecies, SpeciesReference } from '../registration';

/** False for an ID that the catalogue lacks, which the user must choose again. */
export function isKnownSpecies({ speciesId, scientificName, speciesName }: NamedSpecies): boolean {
  return speciesId === null ? Boolean(speciesName?.trim()) : scientificName !== null;
}

/** Equal for two references to the same species. A typed name ignores case. */
export function getSpeciesKey({ speciesId, speciesName }: SpeciesReference): string {
  return speciesId ?? `typed:${speciesName?.toLowerCase()}`;
}

export function isSameSpecies(first: SpeciesReference, second: SpeciesReference): boolean {
  return getSpeciesKey(first) === getSpeciesKey(second);
}
