/** An upright image, row by row, with four bytes (RGBA) a pixel. */
export interface PixelImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** `angleRad` is positive when the horizon's right end is higher. `confidence` is from 0 to 1. */
export type DetectionResult =
  | { status: 'ok'; angleRad: number; confidence: number; message: null }
  | { status: 'none'; angleRad: null; confidence: null; message: string }
  | { status: 'error'; angleRad: null; confidence: null; message: string };
