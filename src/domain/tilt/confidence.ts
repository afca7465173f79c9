/** A detection with a lower confidence is `none`. */
export const MIN_CONFIDENCE = 0.3;

/** A detection with a lower confidence is an estimate. */
export const MIN_MEASUREMENT_CONFIDENCE = 0.9;
