export function SpeciesScreen(): null {
  return null;
}
