import { type FontService, getFontAsset } from '@/services/fonts.service';

export function createBrowserFonts(): FontService {
  return {
    async readFontBytes(fontFamily) {
      const response = await fetch(getFontAsset(fontFamily).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
