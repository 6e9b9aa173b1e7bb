import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import montserratBold from '../../assets/fonts/Montserrat-Bold.ttf';
import montserratMedium from '../../assets/fonts/Montserrat-Medium.ttf';
import montserratSemiBold from '../../assets/fonts/Montserrat-SemiBold.ttf';

// Each weight is its own family, because Android ignores fontWeight on a font loaded at run time.
export const FONT_FAMILIES = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  code: 'IBMPlexMono_500Medium',
};

export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: montserratMedium,
  [FONT_FAMILIES.semiBold]: montserratSemiBold,
  [FONT_FAMILIES.bold]: montserratBold,
  [FONT_FAMILIES.code]: IBMPlexMono_500Medium,
  // The library would load this font after the first render, which shows blank icons.
  Ionicons: ioniconsFont,
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  cardBody: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 25 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONT_FAMILIES.code, fontSize: 13, lineHeight: 20 },
  codeSmall: { fontFamily: FONT_FAMILIES.code, fontSize: 12, lineHeight: 18 },
};

/** The advance of one character of IBM Plex Mono. */
export const CODE_CHARACTER_WIDTH_EM = 0.6;

export const CODE_CHARACTER_WIDTH = TYPOGRAPHY.code.fontSize * CODE_CHARACTER_WIDTH_EM;
