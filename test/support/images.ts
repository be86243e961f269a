import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';
import { PNG } from 'pngjs';

import { renderImage } from '@/services/photo/renderImage';

const FONT_MODULES = {
  Inter: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  BIZUDPGothic: '@expo-google-fonts/biz-udpgothic/700Bold/BIZUDPGothic_700Bold.ttf',
};

/** CanvasKit has no system fonts. */
export function loadTestFonts() {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, moduleName] of Object.entries(FONT_MODULES)) {
    const data = Skia.Data.fromBytes(readFileSync(require.resolve(moduleName)));
    provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), family);
  }
  return { families: Object.keys(FONT_MODULES), provider };
}

export function createSolidImage(widthPx, heightPx, color = 'gray') {
  return renderImage({ widthPx, heightPx }, canvas => canvas.clear(Skia.Color(color)));
}

/** Makes every `Skia.Data.fromURI` call resolve to `bytes`. */
export function mockImageFile(bytes) {
  jest.spyOn(Skia.Data, 'fromURI').mockImplementation(async () => Skia.Data.fromBytes(bytes));
}

export function decodePng(base64Data) {
  return PNG.sync.read(Buffer.from(base64Data, 'base64'));
}
