import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { loadAsync, useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/tokens';

const FONTS = {
  [FONT_FAMILIES.regular]: Manrope_500Medium,
  [FONT_FAMILIES.semi]: Manrope_600SemiBold,
  [FONT_FAMILIES.strong]: Manrope_700Bold,
};

/** Starts the fonts loading, so that they arrive while the router starts. */
export function preloadFonts(): void {
  loadAsync(FONTS).catch(() => undefined);
}

/** True once the fonts are there, or have failed and the system's must do. */
export function useFontsSettled(): boolean {
  const [hasFonts, error] = useFonts(FONTS);
  return hasFonts || error !== null;
}
