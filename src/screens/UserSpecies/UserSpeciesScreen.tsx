export function UserSpeciesScreen(): null {
  return null;
}
