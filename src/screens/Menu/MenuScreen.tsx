export function MenuScreen(): null {
  return null;
}
