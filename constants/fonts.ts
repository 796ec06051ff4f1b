import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontAssets = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
};

export const textSizes = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  subtitle: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 24, lineHeight: 32 },
  display: { fontSize: 32, lineHeight: 40 },
};

export const MAX_FONT_SCALE = 2;

/** For text outside a scroll view, which at a larger scale would leave the content no height. */
export const MAX_FIXED_FONT_SCALE = 1.3;

/** Headings stop growing here, so that one word still fits a 320 pt screen. */
export const MAX_SCALED_FONT_SIZE = 36;

export type FontWeight = keyof typeof fontFamilies;
export type TextSize = keyof typeof textSizes;
