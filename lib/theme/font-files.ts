import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_400Regular_Italic } from '@expo-google-fonts/ibm-plex-sans/400Regular_Italic';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { FONTS } from './type';

export const FONT_FILES = {
  [FONTS.regular]: IBMPlexSans_400Regular,
  [FONTS.medium]: IBMPlexSans_500Medium,
  [FONTS.semibold]: IBMPlexSans_600SemiBold,
  [FONTS.italic]: IBMPlexSans_400Regular_Italic,
  // A reviewer must see both characters of `!=`, and React Native cannot turn a font's ligatures off.
  [FONTS.mono]: require('../../assets/fonts/jetbrains-mono-no-ligatures.ttf'),
};
