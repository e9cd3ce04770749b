import type { NamedSpecies, Photo } from '../registration';

export const MAX_SPECIES_MATCH_COUNT = 25;

/** A catalogue row as the server sends it. */
export interface CatalogueSpecies {
  id: string;
  scientificName: string;
  rank: string;
  source: string;
  family?: string;
  commonNames?: string[];
  /** Set on a synonym. */
  acceptedId?: string;
}

/** A row that a search found, with the accepted species that it stands for (often itself). */
export interface SpeciesCandidate {
  found: CatalogueSpecies;
  accepted: CatalogueSpecies;
}

/** One search result. */
export interface SpeciesMatch {
  /** Always an accepted species. */
  species: CatalogueSpecies;
  /** The common name that matched the query, or else the best-known one. */
  commonName: string | null;
  /** Set when the query matched a synonym of `species`. */
  synonym: CatalogueSpecies | null;
  /** True when the name matches only after correcting the query's spelling. */
  isSimilar: boolean;
}

export interface UserSpecies extends NamedSpecies {
  id: string;
  family: string | null;
  commonNames: string[];
  photo: Photo | null;
}

export type UserSpeciesNames = Pick<UserSpecies, 'id' | 'alias' | 'speciesName'>;

/** Picks the members that a registration stores. */
export function toNamedSpecies(species: NamedSpecies): NamedSpecies {
  const { speciesId, speciesName, scientificName, alias } = species;
  return { speciesId, speciesName, scientificName, alias };
}

/** A user species with a typed name. */
export interface UnlistedSpecies {
  id: string;
  speciesName: string;
}
