import { REGISTRATION_STATUSES, type RegistrationStatus } from '@/domain/registration';

/** Returns `fallback` for a damaged value, so that one record cannot break a screen. */
export function parseStoredChoice<Choice extends string>(
  text: string,
  choices: readonly Choice[],
  fallback: NoInfer<Choice>,
): Choice {
  return choices.includes(text as Choice) ? (text as Choice) : fallback;
}

/** The integrity check replaces a damaged status with `local` or `uploaded`. */
export function parseStoredStatus(text: string): RegistrationStatus {
  return parseStoredChoice(text, REGISTRATION_STATUSES, 'corrupt');
}
