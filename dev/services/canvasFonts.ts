import japaneseFontUrl from '@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf?url';
import latinFontUrl from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf?url';
import { Skia } from '@shopify/react-native-skia';

import type { CanvasFonts } from '@/types/services';

const URL_BY_FAMILY = { Inter: latinFontUrl, BIZUDPGothic: japaneseFontUrl };

/** CanvasKit has no system fonts, so these two stand in for the phone's. */
export async function loadCanvasFonts(): Promise<CanvasFonts> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, url] of Object.entries(URL_BY_FAMILY)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(url));
    if (!typeface) {
      throw new Error(`font ${family} could not be decoded from ${url}`);
    }
    provider.registerFont(typeface, family);
  }
  return { families: Object.keys(URL_BY_FAMILY), provider };
}
