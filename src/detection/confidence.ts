/** A result with a lower confidence is an estimate. */
export const MIN_MEASUREMENT_CONFIDENCE = 0.8;
