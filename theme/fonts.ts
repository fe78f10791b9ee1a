// The package's root module would bundle all seven weights.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import type { FontSource } from 'expo-font';

import { fontFamily } from './textStyles';

export const fontAssets: Record<string, FontSource> = {
  [fontFamily.medium]: Manrope_500Medium,
  [fontFamily.bold]: Manrope_700Bold,
  [fontFamily.extraBold]: Manrope_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
