export function FormBuilderScreen(): null {
  return null;
}
