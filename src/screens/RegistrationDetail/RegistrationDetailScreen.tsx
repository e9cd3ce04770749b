export function RegistrationDetailScreen(): null {
  return null;
}
