export { createStyles } from './createStyles';
export { useTheme, type Theme } from './theme';
export { STATUS_TONES, type Tone } from './tokens/tones';
export type { TextVariant } from './tokens/typography';
