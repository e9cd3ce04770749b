export function FieldEditorScreen(): null {
  return null;
}
