import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
/** In points at the default text size: a 390-point window reaches it at 150%. */
const MAX_SINGLE_COLUMN_WIDTH = 260;

/** The factor by which body text is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether the text is so large for the window that it needs a row's whole width. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().width / useFontScale() <= MAX_SINGLE_COLUMN_WIDTH;
}
