import { Inflate } from 'fflate';

/** The `deflate-raw` format of the standard `DecompressionStream`, the only one that zip uses. */
class InflateStream {
  readonly readable: ReadableStream<Uint8Array>;
  readonly writable: WritableStream<Uint8Array>;

  constructor(format: string) {
    if (format !== 'deflate-raw') throw new TypeError(`Unsupported format "${format}"`);
    const inflate = new Inflate();
    const { readable, writable } = new TransformStream<Uint8Array, Uint8Array>({
      start(controller) {
        inflate.ondata = (chunk) => controller.enqueue(chunk);
      },
      transform: (chunk) => inflate.push(chunk),
      flush: () => inflate.push(new Uint8Array(), true),
    });
    this.readable = readable;
    this.writable = writable;
  }
}

/** unzipit inflates with this global. Expo adds the other web streams to Hermes, but not this one. */
export function installDecompressionStream(): void {
  if (typeof DecompressionStream !== 'undefined') return;
  Object.assign(globalThis, { DecompressionStream: InflateStream });
}
