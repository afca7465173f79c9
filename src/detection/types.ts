/** A position as fractions of the image's width and height, from its top left corner. */
export interface ImagePoint {
  x: number;
  y: number;
}

export interface HorizonPosition {
  /** The horizon's height at the centre column, as a fraction of the image's height from the top. */
  horizonY: number;
  /** Where the horizon is least obstructed, as a fraction of the image's width from the left. */
  horizonVisibleX: number;
}

export interface DetectedHorizon extends HorizonPosition {
  status: 'ok';
  /** Positive when the horizon's right end is higher. */
  angleRad: number;
  /** From 0 to 1: the probability that `angleRad` is correct. With a hint it is at least `MIN_CONFIDENCE`. */
  confidence: number;
  /** True when `confidence` is below `MIN_MEASUREMENT_CONFIDENCE`. */
  isEstimate: boolean;
  message: null;
}

export type DetectionResult =
  | DetectedHorizon
  | { status: 'none'; angleRad: null; confidence: null; message: string }
  | { status: 'error'; angleRad: null; confidence: null; message: string };
