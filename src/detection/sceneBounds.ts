import type { PixelImage } from '@/domain/photo/pixelImage';

import { findEdgePoints } from './edges/edgePoints';
import { findSegments } from './edges/segments';
import { type Bounds, cropImage, findContentBounds, getFullBounds } from './image/border';
import { packImage } from './image/packedImage';
import { createStrips } from './image/strips';
import { getMean } from './math/statistics';
import { HORIZONTAL_SEGMENT_OPTIONS, isMeasurable } from './measureImage';
import { MODEL } from './model/model';
import { mapRegions } from './regions/mapRegions';

/** The fraction of the content above a bar that is sky when the bar is the ground. */
const MIN_SKY_FRACTION = 0.85;
const SAMPLE_WIDTH_PX = 60;
/** Text differs from its bar by more than this, in 8-bit levels. */
const MIN_TEXT_CONTRAST = 40;

/**
 * Returns the part of `image` that shows the scene. A flat sky, sea or ground at a level horizon
 * looks like a bar, but removing it leaves no edge at all, or nothing but sky.
 */
export function findSceneBounds(image: PixelImage): Bounds {
  const bounds = findContentBounds(image);
  if (bounds.height === image.height || !isMeasurable(bounds)) return bounds;

  const content = cropImage(image, bounds);
  const hasOnlyBottomBar = bounds.top === 0 && bounds.width === image.width;
  const isGround = hasOnlyBottomBar && !hasText(image, bounds.height) && isSky(content);
  // Most photos have an edge in their first few strips, which saves searching the rest.
  const sample = cropImage(image, { ...bounds, width: Math.min(bounds.width, SAMPLE_WIDTH_PX) });
  const isEmpty = !hasEdges(sample) && !hasEdges(content);
  return isGround || isEmpty ? getFullBounds(image) : bounds;
}

function hasEdges(image: PixelImage): boolean {
  const pointsByStrip = findEdgePoints(createStrips(packImage(image)));
  return findSegments(pointsByStrip, HORIZONTAL_SEGMENT_OPTIONS).length > 0;
}

function isSky(image: PixelImage): boolean {
  return getMean(mapRegions(image, MODEL.regions).regions.sky) >= MIN_SKY_FRACTION;
}

/** Compares the green of each pixel in the lower rows of the bar at `barTop` with its last pixel. */
function hasText({ data, width, height }: PixelImage, barTop: number): boolean {
  const barLevel = data[data.length - 3]!;
  const firstRow = Math.ceil(barTop + (height - barTop) / 4);
  for (let index = 4 * firstRow * width + 1; index < data.length; index += 4) {
    if (Math.abs(data[index]! - barLevel) > MIN_TEXT_CONTRAST) return true;
  }
  return false;
}
