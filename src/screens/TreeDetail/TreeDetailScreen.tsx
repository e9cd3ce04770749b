export function TreeDetailScreen(): null {
  return null;
}
