export function RegistrationFlowScreen(): null {
  return null;
}
