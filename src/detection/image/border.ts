import type { PixelImage } from '@/domain/photo/pixelImage';

import { getMean, getQuantile } from '../math/statistics';

/** A rectangle of pixels. */
export interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Returns the byte offset of a sample on the line `depth` pixels in from one side. */
type SampleLocator = (depth: number, sample: number) => number;

const CHANNELS = [0, 1, 2];
const SAMPLE_COUNT = 48;
const SAMPLES = Array.from({ length: SAMPLE_COUNT }, (_, sample) => sample);
/** Largest channel differences from a bar's colour: with JPEG ringing, and in its flat parts. */
const RINGING_LEVELS = 14;
const FLAT_LEVELS = 3;
/** Fraction of matching samples in a line that holds no text. */
const MIN_BLANK_FRACTION = 0.93;
/** Fraction of a bar that is flat. A hazy sky or a calm sea stays below it. */
const MIN_FLAT_FRACTION = 0.7;
/** Text and icons in a bar span at most this fraction of the image's long side. */
const MAX_TEXT_FRACTION = 0.1;
/** A bar ends within this many lines, along at least this fraction of its length. */
const EDGE_WIDTH_PX = 2;
const MIN_EDGE_FRACTION = 0.25;
/** An edge that goes on ending over the next lines is tilted, so it belongs to the scene. */
const TILT_CHECK_PX = 6;
const MAX_LATE_EDGE_RATIO = 0.4;
/** Fractions of the image: a letterbox's two bars, a caption alone, and a top bar alone. */
const MAX_PAIRED_FRACTION = 0.42;
const MAX_CAPTION_FRACTION = 0.25;
const MAX_HEADER_FRACTION = 0.12;
/** The second pass finds a frame within a letterbox, or a keyline within a mount. */
const PASS_COUNT = 2;

/** Returns the part of `image` inside any frame, caption bar or letterbox. */
export function findContentBounds(image: PixelImage): Bounds {
  const bounds = getFullBounds(image);
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    const [top, bottom] = measureBars(image, bounds, 'rows');
    bounds.top += top;
    bounds.height -= top + bottom;
    const [left, right] = measureBars(image, bounds, 'columns');
    bounds.left += left;
    bounds.width -= left + right;
    if (top + bottom + left + right === 0) break;
  }
  return bounds;
}

export function getFullBounds({ width, height }: PixelImage): Bounds {
  return { left: 0, top: 0, width, height };
}

export function cropImage(image: PixelImage, { left, top, width, height }: Bounds): PixelImage {
  if (width === image.width && height === image.height) return image;
  const data = new Uint8Array(4 * width * height);
  for (let row = 0; row < height; row++) {
    const start = 4 * ((top + row) * image.width + left);
    data.set(image.data.subarray(start, start + 4 * width), 4 * row * width);
  }
  return { data, width, height };
}

/** Returns the thickness of the bars in the first and in the last `lines` within `bounds`. */
function measureBars(
  image: PixelImage,
  bounds: Bounds,
  lines: 'rows' | 'columns',
): [number, number] {
  const rows = { count: bounds.height, strideBytes: 4 * image.width };
  const columns = { count: bounds.width, strideBytes: 4 };
  const [across, along] = lines === 'rows' ? [rows, columns] : [columns, rows];
  const origin = 4 * (bounds.top * image.width + bounds.left);
  const offsets = SAMPLES.map(
    (sample) =>
      origin + Math.floor(((sample + 0.5) * along.count) / SAMPLE_COUNT) * along.strideBytes,
  );
  const locateFromStart: SampleLocator = (depth, sample) =>
    offsets[sample]! + depth * across.strideBytes;
  const locateFromEnd: SampleLocator = (depth, sample) =>
    locateFromStart(across.count - 1 - depth, sample);

  const { data } = image;
  const maxDepth = Math.floor(MAX_PAIRED_FRACTION * across.count);
  const maxTextPx = MAX_TEXT_FRACTION * Math.max(image.width, image.height);
  const start = measureBar(data, locateFromStart, maxDepth, maxTextPx);
  const end = measureBar(data, locateFromEnd, maxDepth, maxTextPx);
  if (start !== null && end !== null) {
    // The edge of a letterbox's second bar can be invisible, against a dark sea or a white sky.
    const hasEqualColors = CHANNELS.every(
      (channel) =>
        Math.abs(data[locateFromStart(0, 0) + channel]! - data[locateFromEnd(0, 0) + channel]!) <=
        FLAT_LEVELS,
    );
    if (hasEqualColors || (start > 0 && end > 0)) return [start, end];
  }
  // One deep bar is more likely a white sky or black ground at a level horizon.
  const limitThickness = (thickness: number | null, maxFraction: number): number =>
    thickness !== null && thickness <= maxFraction * across.count ? thickness : 0;
  return [limitThickness(start, MAX_HEADER_FRACTION), limitThickness(end, MAX_CAPTION_FRACTION)];
}

/**
 * Returns the thickness of a flat bar that ends in an edge parallel to its side. It is 0 when the
 * side is flat but has no such edge, and null when it is not flat.
 */
function measureBar(
  data: Uint8Array,
  locateSample: SampleLocator,
  maxDepth: number,
  maxTextPx: number,
): number | null {
  const [red, green, blue] = CHANNELS.map((channel) =>
    getQuantile(
      SAMPLES.map((sample) => data[locateSample(0, sample) + channel]!),
      0.5,
    ),
  ) as [number, number, number];
  function getMatchingFraction(depth: number, tolerance: number): number {
    let count = 0;
    for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
      const offset = locateSample(depth, sample);
      const redStep = data[offset]! - red;
      const greenStep = data[offset + 1]! - green;
      const blueStep = data[offset + 2]! - blue;
      if (
        redStep * redStep + greenStep * greenStep + blueStep * blueStep <=
        3 * tolerance * tolerance
      )
        count++;
    }
    return count / SAMPLE_COUNT;
  }

  if (getMatchingFraction(0, FLAT_LEVELS) < MIN_FLAT_FRACTION) return null;
  let lastBlank = 0;
  for (let depth = 1; depth <= lastBlank + maxTextPx && depth <= maxDepth; depth++) {
    if (getMatchingFraction(depth, RINGING_LEVELS) >= MIN_BLANK_FRACTION) lastBlank = depth;
  }
  const thickness = lastBlank + EDGE_WIDTH_PX;
  if (thickness > maxDepth) return 0;

  const remainingFraction = getMatchingFraction(thickness, RINGING_LEVELS);
  const edgeFraction = getMatchingFraction(lastBlank, RINGING_LEVELS) - remainingFraction;
  const lateEdgeFraction =
    remainingFraction - getMatchingFraction(thickness + TILT_CHECK_PX, RINGING_LEVELS);
  if (edgeFraction < MIN_EDGE_FRACTION || lateEdgeFraction > MAX_LATE_EDGE_RATIO * edgeFraction)
    return 0;
  const flatFractions = [0, 0.2, 0.4, 0.6, 0.8].map((fraction) =>
    getMatchingFraction(Math.floor(fraction * lastBlank), FLAT_LEVELS),
  );
  return getMean(flatFractions) >= MIN_FLAT_FRACTION ? thickness + 1 : 0;
}
