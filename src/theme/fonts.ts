import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { fontFamilies } from './tokens';

export const ICON_FONT_FAMILY = MaterialCommunityIcons.getFontFamily();

/** Asset module ids by font family. */
export const fontSources: Record<string, number | string> = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  [fontFamilies.semibold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};
