import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

// Each weight is its own family, because Android ignores fontWeight on a font loaded at run time.
export const FONTS = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
  code: 'IBMPlexMono_500Medium',
};

export const FONT_ASSETS = {
  [FONTS.medium]: Montserrat_500Medium,
  [FONTS.semiBold]: Montserrat_600SemiBold,
  [FONTS.bold]: Montserrat_700Bold,
  [FONTS.code]: IBMPlexMono_500Medium,
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22 },
  cardBody: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 25 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 16 },
  eyebrow: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  code: { fontFamily: FONTS.code, fontSize: 13, lineHeight: 20 },
  codeSmall: { fontFamily: FONTS.code, fontSize: 12, lineHeight: 18 },
};

/** The advance of one character of code: IBM Plex Mono is 0.6 em wide. */
export const CODE_CHARACTER_WIDTH = TYPOGRAPHY.code.fontSize * 0.6;
