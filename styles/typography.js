import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_600SemiBold } from '@expo-google-fonts/montserrat/600SemiBold';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';

/** The argument of expo-font's `useFonts`. */
export const fontAssets = { Montserrat_500Medium, Montserrat_600SemiBold, Montserrat_700Bold };

// Each weight is its own family. Setting `fontWeight` makes Android use the system font.
export const fonts = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
};

/**
 * The most that the system's text size enlarges text. `content` scrolls. `pinned` text, such as a
 * header or a footer, takes its room from the content.
 */
export const maxFontScales = { content: 2, pinned: 1.4 };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 44 },
  largeTitle: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  lead: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 26 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
};
