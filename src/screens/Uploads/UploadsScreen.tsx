export function UploadsScreen(): null {
  return null;
}
