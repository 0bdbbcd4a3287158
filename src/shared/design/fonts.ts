import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

import { fontFamilies } from './tokens';

/** The argument of `useFonts`. Bagel Fat One is a Latin subset: 54 kB of the 1.6 MB original. */
export const fontSources = {
  [fontFamilies.display]: require('@assets/fonts/bagel-fat-one-latin.ttf'),
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.semibold]: Inter_600SemiBold,
};
