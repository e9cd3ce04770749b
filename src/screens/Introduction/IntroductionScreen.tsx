export function IntroductionScreen(): null {
  return null;
}
