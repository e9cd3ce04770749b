export function IntegrityCheckScreen(): null {
  return null;
}
