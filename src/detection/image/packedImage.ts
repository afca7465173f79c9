import type { PixelImage } from '@/domain/photo/pixelImage';

/** One 0xAABBGGRR integer a pixel, which takes one array read instead of three. */
export interface PackedImage {
  pixels: Int32Array;
  width: number;
  height: number;
}

/** Reinterprets the bytes of an image. Every supported CPU is little-endian. */
export function packImage({ data, width, height }: PixelImage): PackedImage {
  const isAligned = data.byteOffset % Int32Array.BYTES_PER_ELEMENT === 0;
  const { buffer, byteOffset } = isAligned ? data : new Uint8Array(data);
  return { pixels: new Int32Array(buffer, byteOffset, width * height), width, height };
}
