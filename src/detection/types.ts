/** An upright image, row by row, with four bytes (RGBA) a pixel. */
export interface PixelImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A position as shares of the image's width and height, from its top left corner. */
export interface ImagePoint {
  x: number;
  y: number;
}

export interface HorizonPosition {
  /** The horizon's height at the centre column, as a share of the image's height from the top. */
  horizonY: number;
  /** Where the horizon is least obstructed, as a share of the image's width from the left. */
  horizonVisibleX: number;
}

export interface DetectedHorizon extends HorizonPosition {
  status: 'ok';
  /** Positive when the horizon's right end is higher. */
  angleRad: number;
  /** From 0 to 1: the probability that `angleRad` is correct. */
  confidence: number;
  /** True when `confidence` is below `MIN_MEASUREMENT_CONFIDENCE`. */
  isEstimate: boolean;
  message: null;
}

export type DetectionResult =
  | DetectedHorizon
  | { status: 'none'; angleRad: null; confidence: null; message: string }
  | { status: 'error'; angleRad: null; confidence: null; message: string };
