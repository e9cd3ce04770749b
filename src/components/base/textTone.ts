import type { Theme, Tone } from '@/styles';

export type TextTone = Tone | 'default' | 'heading' | 'primary' | 'inverse' | 'inverseMuted';

export function getToneColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'heading':
    case 'primary':
    case 'muted':
      return colors[tone];
    case 'inverse':
      return colors.onInverse;
    case 'inverseMuted':
      return colors.onInverseMuted;
    default:
      return tones[tone].foreground;
  }
}
