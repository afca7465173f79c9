import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { fontSources } from '@/theme/fonts';

export interface FontService {
  /** Returns the bundled font file of `fontFamily`, for Skia. */
  readFontBytes(fontFamily: string): Promise<Uint8Array>;
}

export function getFontAsset(fontFamily: string): Asset {
  const source = fontSources[fontFamily];
  if (!source) throw new Error(`fontFamily ${fontFamily} is not bundled`);
  return Asset.fromModule(source);
}

export function createFontService(): FontService {
  return {
    async readFontBytes(fontFamily) {
      // In a release build this copies from the app's own package and uses no network.
      const { localUri } = await getFontAsset(fontFamily).downloadAsync();
      if (!localUri) throw new Error(`Asset of fontFamily ${fontFamily} has no localUri`);
      return new File(localUri).bytes();
    },
  };
}
