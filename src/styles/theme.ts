import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './tokens/colors';
import { darkIllustrationColors, lightIllustrationColors } from './tokens/illustrationColors';
import { darkMapColors, lightMapColors } from './tokens/mapColors';
import { opacities } from './tokens/opacities';
import { radii } from './tokens/radii';
import { shadows } from './tokens/shadows';
import { sizes } from './tokens/sizes';
import { spacing } from './tokens/spacing';
import { darkTones, lightTones } from './tokens/tones';
import { fontFamilies, textVariants } from './tokens/typography';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  map: lightMapColors,
  illustration: lightIllustrationColors,
  spacing,
  radii,
  sizes,
  shadows,
  opacities,
  fontFamilies,
  textVariants,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  map: darkMapColors,
  illustration: darkIllustrationColors,
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
