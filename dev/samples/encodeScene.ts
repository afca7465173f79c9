import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';

import { runAndDispose } from '@/rendering/skiaImage';

import { renderScene, type SceneOptions } from '../scenes/renderScene';

const JPEG_QUALITY_PERCENT = 90;

/** Renders a sample scene as a JPEG. */
export function encodeScene(options: SceneOptions): Uint8Array {
  const { data, width, height } = renderScene(options);
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(format, Skia.Data.fromBytes(data), width * 4);
  if (!image) throw new Error(`Skia cannot create a ${width}x${height} image`);
  return runAndDispose(image, () => image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY_PERCENT));
}
