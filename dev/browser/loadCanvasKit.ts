import type initializeCanvasKit from 'canvaskit-wasm';

/** Defined by the script element in `public/index.html`. */
declare const CanvasKitInit: typeof initializeCanvasKit;

export async function loadCanvasKit(): Promise<void> {
  const CanvasKit = await CanvasKitInit({ locateFile: (fileName) => `/${fileName}` });
  Object.assign(globalThis, { CanvasKit });
}
