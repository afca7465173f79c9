import { clamp } from '@/utils/clamp';

import { type Entry, getPhotoSize } from '../journal/entry';
import { scaleSize, type Size } from '../photo/photoSize';

/** Relative to the scale at which the unrotated, centred photo covers the frame. */
export const MAX_ZOOM = 3;

/** Just under a quarter of 12 MP, which Android decodes without a full-size bitmap in between. */
export const REDUCED_PIXEL_COUNT = 3_000_000;

/** The enlargement that is accepted in exchange for a cut nearer to `horizonVisibleX`. */
const MAX_EXTRA_ZOOM = 1.2;
const CANDIDATE_COLUMNS = Array.from({ length: 49 }, (_, index) => (index + 1) / 50);
/** Stands in for a position that is not known yet. */
const CENTER = 0.5;
/** Keeps the anchor off the photo's edge, where no scale covers the frame. */
const MIN_EDGE_DISTANCE = 0.01;

/** To draw a photo: rotate it clockwise by `angleDeg` and scale it, about the anchor. */
export interface Placement {
  /** The point of the horizon that goes to the frame's centre, as fractions of the photo's size. */
  anchorX: number;
  anchorY: number;
  /** Frame units for each pixel of the stored photo. */
  scale: number;
  /** False when `MAX_ZOOM` leaves part of the frame outside the photo. */
  coversFrame: boolean;
}

/** A possible anchor, and the scales at which the frame fits within the photo's width and height. */
interface Candidate {
  anchorX: number;
  anchorY: number;
  widthScale: number;
  heightScale: number;
}

function clampToPhoto(position: number): number {
  return clamp(position, MIN_EDGE_DISTANCE, 1 - MIN_EDGE_DISTANCE);
}

/** Returns the largest fraction of the photo that is centred on `position`. */
function getCenteredSpan(position: number): number {
  return 2 * Math.min(position, 1 - position);
}

/** Returns null if the horizon has left the photo at `anchorX`. It never has at the centre. */
function createCandidate(entry: Entry, frame: Size, anchorX: number): Candidate | null {
  const { photoWidth, photoHeight } = entry;
  const angleRad = (entry.angleDeg * Math.PI) / 180;
  const rise = (Math.tan(angleRad) * (anchorX - CENTER) * photoWidth) / photoHeight;
  const anchorY = clampToPhoto(entry.horizonY ?? CENTER) - rise;
  if (anchorY !== clampToPhoto(anchorY)) return null;

  // The frame's bounding box, along the photo's axes.
  const cosine = Math.cos(angleRad);
  const sine = Math.abs(Math.sin(angleRad));
  const boxWidth = frame.width * cosine + frame.height * sine;
  const boxHeight = frame.width * sine + frame.height * cosine;
  return {
    anchorX,
    anchorY,
    widthScale: boxWidth / (getCenteredSpan(anchorX) * photoWidth),
    heightScale: boxHeight / (getCenteredSpan(anchorY) * photoHeight),
  };
}

/**
 * Puts the entry's horizon level on the middle row of `frame`. The cut is at `horizonVisibleX`, or
 * as near to it as a wide frame or a steep tilt allows.
 */
export function placePhoto(entry: Entry, frame: Size): Placement {
  const preferredX = clampToPhoto(entry.horizonVisibleX ?? CENTER);
  const maxScale =
    MAX_ZOOM * Math.max(frame.width / entry.photoWidth, frame.height / entry.photoHeight);
  // Sky or ground can be extended, whereas an extension to the side would bend the horizon.
  const getRequiredScale = ({ widthScale, heightScale }: Candidate): number =>
    Math.max(widthScale, Math.min(heightScale, maxScale));
  const getDistance = ({ anchorX }: Candidate): number => Math.abs(anchorX - preferredX);

  const candidates = [preferredX, ...CANDIDATE_COLUMNS].flatMap(
    (anchorX) => createCandidate(entry, frame, anchorX) ?? [],
  );
  const minScale = Math.min(...candidates.map(getRequiredScale));
  const acceptedScale = Math.max(minScale, Math.min(minScale * MAX_EXTRA_ZOOM, maxScale));
  const { anchorX, anchorY, widthScale, heightScale } = candidates
    .filter((candidate) => getRequiredScale(candidate) <= acceptedScale)
    .reduce((nearest, other) => (getDistance(other) < getDistance(nearest) ? other : nearest));

  const coveringScale = Math.max(widthScale, heightScale);
  const scale = Math.min(coveringScale, maxScale);
  return { anchorX, anchorY, scale, coversFrame: scale === coveringScale };
}

/** Returns the size to decode the photo at for `scale`, within its own size and `maxPixelCount`. */
export function getDecodeSize(entry: Entry, scale: number, maxPixelCount: number): Size {
  const maxScale = Math.sqrt(maxPixelCount / (entry.photoWidth * entry.photoHeight));
  return scaleSize(getPhotoSize(entry), Math.min(1, scale, maxScale));
}
