import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

import { FONT_FAMILY } from '@/constants/theme';

/** In a web bundle, a font asset is its URL. */
const FONT_URLS_BY_WEIGHT = {
  500: Manrope_500Medium,
  600: Manrope_600SemiBold,
  700: Manrope_700Bold,
  800: Manrope_800ExtraBold,
};

/** Registers the weights that a phone build embeds as faces of one font family. */
export async function loadBrowserFonts(): Promise<void> {
  // The page's language selects the fallback font for kanji.
  document.documentElement.lang = navigator.language;
  await Promise.all(
    Object.entries(FONT_URLS_BY_WEIGHT).map(async ([weight, url]) => {
      document.fonts.add(await new FontFace(FONT_FAMILY, `url("${url}")`, { weight }).load());
    }),
  );
}
