/** The scene on the first-run screen. `npm run artwork` renders its image from these values. */
export const SAMPLE_PHOTO = {
  photoWidth: 1200,
  photoHeight: 1280,
  angleDeg: -3.2,
  horizonY: 0.5,
  horizonVisibleX: 0.5,
} as const;
