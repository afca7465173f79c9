import { Skia, type SkTypeface } from '@shopify/react-native-skia';

import { runAndDispose } from './skiaImage';

export function createTypeface(fontBytes: Uint8Array): SkTypeface {
  const typeface = runAndDispose(Skia.Data.fromBytes(fontBytes), (data) =>
    Skia.Typeface.MakeFreeTypeFaceFromData(data),
  );
  if (!typeface) throw new Error(`Skia cannot load fontBytes of length ${fontBytes.length}`);
  return typeface;
}
