import { type Entry, getPhotoSize } from '../journal/entry';
import { scaleSize, type Size } from '../photo/photoSize';

/** Relative to the scale at which the unrotated, centred photo covers the frame. */
export const MAX_ZOOM = 3;

/** The enlargement that is accepted in exchange for a cut nearer to `horizonVisibleX`. */
const MAX_EXTRA_ZOOM = 1.2;
const CANDIDATE_COLUMNS = Array.from({ length: 49 }, (_, index) => (index + 1) / 50);
/** Stands in for a position that is not known yet. */
const CENTER = 0.5;
/** Keeps the anchor off the photo's edge, where no scale covers the frame. */
const EDGE_MARGIN = 0.01;

/** To draw a photo: rotate it clockwise by `angleDeg` and scale it, about the anchor. */
export interface Placement {
  /** The point of the horizon that goes to the frame's centre, as shares of the photo's size. */
  anchorX: number;
  anchorY: number;
  /** Frame units for each pixel of the stored photo. */
  scale: number;
  /** The scale that leaves no empty corner. Larger than `scale` when `MAX_ZOOM` applies. */
  coveringScale: number;
}

type Anchor = Omit<Placement, 'scale'>;

function clampToPhoto(share: number): number {
  return Math.min(1 - EDGE_MARGIN, Math.max(EDGE_MARGIN, share));
}

function getAnchor(entry: Entry, frame: Size, anchorX: number): Anchor {
  const { photoWidth, photoHeight } = entry;
  const angleRad = (entry.angleDeg * Math.PI) / 180;
  const rise = (Math.tan(angleRad) * (anchorX - CENTER) * photoWidth) / photoHeight;
  const anchorY = (entry.horizonY ?? CENTER) - rise;

  // The frame's bounding box along the photo's axes must fit around the anchor.
  const cosine = Math.cos(angleRad);
  const sine = Math.abs(Math.sin(angleRad));
  const boxWidth = frame.width * cosine + frame.height * sine;
  const boxHeight = frame.width * sine + frame.height * cosine;
  const getCenteredSpan = (share: number): number => 2 * clampToPhoto(Math.min(share, 1 - share));
  const coveringScale = Math.max(
    boxWidth / (getCenteredSpan(anchorX) * photoWidth),
    boxHeight / (getCenteredSpan(anchorY) * photoHeight),
  );
  return { anchorX, anchorY, coveringScale };
}

/**
 * Puts the entry's horizon level on the middle row of `frame`. The cut is at `horizonVisibleX`, or
 * as near to it as a wide frame or a steep tilt allows.
 */
export function placePhoto(entry: Entry, frame: Size): Placement {
  const preferredX = clampToPhoto(entry.horizonVisibleX ?? CENTER);
  const maxScale =
    MAX_ZOOM * Math.max(frame.width / entry.photoWidth, frame.height / entry.photoHeight);
  const anchors = [preferredX, ...CANDIDATE_COLUMNS].map((x) => getAnchor(entry, frame, x));
  const minScale = Math.min(...anchors.map(({ coveringScale }) => coveringScale));
  const acceptedScale = Math.max(minScale, Math.min(minScale * MAX_EXTRA_ZOOM, maxScale));
  const getDistance = ({ anchorX }: Anchor): number => Math.abs(anchorX - preferredX);

  const anchor = anchors
    .filter(({ coveringScale }) => coveringScale <= acceptedScale)
    .reduce((nearest, other) => (getDistance(other) < getDistance(nearest) ? other : nearest));
  return { ...anchor, scale: Math.min(anchor.coveringScale, maxScale) };
}

/** Returns the size to decode the photo at for `scale`, within its own size and `maxPixelCount`. */
export function getDecodeSize(entry: Entry, scale: number, maxPixelCount: number): Size {
  const maxScale = Math.sqrt(maxPixelCount / (entry.photoWidth * entry.photoHeight));
  return scaleSize(getPhotoSize(entry), Math.min(1, scale, maxScale));
}
