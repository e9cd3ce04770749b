// Subpath imports keep the unused weights out of the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { fontFamilies } from './tokens/typography';

export const fontAssets = {
  [fontFamilies.heading]: Poppins_600SemiBold,
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.italic]: Inter_400Regular_Italic,
  [fontFamilies.strong]: Inter_600SemiBold,
  [fontFamilies.strongItalic]: Inter_600SemiBold_Italic,
  ...MaterialCommunityIcons.font,
};
