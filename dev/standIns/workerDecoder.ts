import type { Size } from '@/domain/photo/photoSize';
import type { Bitmap } from '@/services/images.service';

import type { BitmapReply, BitmapRequest } from './bitmapWorker';

/**
 * Returns a decoder whose bitmaps are in a Web Worker, because a phone decodes, resizes and encodes
 * on native threads. Called from the page, Chromium starts a decode only after React has rendered.
 */
export function createWorkerDecoder(): (blob: Blob) => Promise<Bitmap> {
  const worker = new Worker(new URL('./bitmapWorker', window.location.href));
  let nextBitmapId = 0;

  function sendRequest<Result>(request: BitmapRequest): Promise<Result> {
    return new Promise((resolve, reject) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = ({ data: reply }: MessageEvent<BitmapReply>) => {
        port1.close();
        if ('error' in reply) reject(reply.error);
        else resolve(reply.result as Result);
      };
      worker.postMessage(request, [port2]);
    });
  }

  return async (blob) => {
    const bitmapId = nextBitmapId++;
    return {
      ...(await sendRequest<Size>({ type: 'decode', bitmapId, blob })),
      encodeJpeg: (resizeSteps, quality) =>
        sendRequest({ type: 'encodeJpeg', bitmapId, resizeSteps, quality }),
      release: () => void sendRequest({ type: 'release', bitmapId }),
    };
  };
}
