import { Figtree_300Light } from '@expo-google-fonts/figtree/300Light';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';

import { fontFamilies } from './theme';

export const FONT_ASSETS = {
  [fontFamilies.serif]: Fraunces_400Regular,
  [fontFamilies.light]: Figtree_300Light,
  [fontFamilies.regular]: Figtree_400Regular,
  [fontFamilies.semiBold]: Figtree_600SemiBold,
};
