// The entry point of the Web Worker that `createWorkerDecoder` starts. It holds the bitmaps.
import type { Size } from '@/domain/photo/photoSize';

export type BitmapRequest =
  | { type: 'decode'; bitmapId: number; blob: Blob }
  | { type: 'encodeJpeg'; bitmapId: number; resizeSteps: Size[]; quality: number }
  | { type: 'release'; bitmapId: number };

/** `result` is the `Size` of a decode, the bytes of an encode, and null for a release. */
export type BitmapReply = { result: Size | Uint8Array | null } | { error: unknown };

const bitmaps = new Map<number, ImageBitmap>();

/** One bilinear pass, as on Android. */
function resizeImage(source: CanvasImageSource, size: Size): OffscreenCanvas {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${size.width}x${size.height} canvas`);
  context.drawImage(source, 0, 0, size.width, size.height);
  return canvas;
}

async function encodeJpeg(
  bitmap: ImageBitmap,
  [firstSize, ...laterSizes]: Size[],
  quality: number,
): Promise<Uint8Array> {
  const canvas = laterSizes.reduce(resizeImage, resizeImage(bitmap, firstSize ?? bitmap));
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

async function handleRequest(request: BitmapRequest): Promise<Size | Uint8Array | null> {
  const { bitmapId } = request;
  if (request.type === 'decode') {
    const bitmap = await createImageBitmap(request.blob);
    bitmaps.set(bitmapId, bitmap);
    return { width: bitmap.width, height: bitmap.height };
  }
  const bitmap = bitmaps.get(bitmapId);
  if (!bitmap) throw new Error(`bitmapId ${bitmapId} has been released`);
  if (request.type === 'encodeJpeg')
    return encodeJpeg(bitmap, request.resizeSteps, request.quality);
  bitmap.close();
  bitmaps.delete(bitmapId);
  return null;
}

self.onmessage = async ({ data, ports: [replyPort] }: MessageEvent<BitmapRequest>) => {
  const reply: BitmapReply = await handleRequest(data).then(
    (result) => ({ result }),
    (error: unknown) => ({ error }),
  );
  replyPort?.postMessage(reply);
};
