export function FormPreviewScreen(): null {
  return null;
}
