export function RegistrationsScreen(): null {
  return null;
}
