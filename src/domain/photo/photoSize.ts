export interface Size {
  width: number;
  height: number;
}

const MAX_STORED_PIXELS = 13_000_000;
export const MAX_STORED_SIDE_PX = 8192;

/** A square wall tile is about 120 pt wide, at three pixels a point. */
const THUMBNAIL_SHORT_SIDE_PX = 400;

export function scaleSize(size: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Reduces `size` until neither side exceeds `maxSidePx`. */
export function getBoundedSize(size: Size, maxSidePx: number): Size {
  return scaleSize(size, Math.min(1, maxSidePx / Math.max(size.width, size.height)));
}

/** Returns the longest side at which a photo of `size` stays within the stored limits. */
export function getDecodeBound({ width, height }: Size): number {
  // The picker reports 0 or -1 for a file whose header it cannot read. A square is the safe case.
  const aspectRatio = width > 0 && height > 0 ? Math.max(width / height, height / width) : 1;
  const shortSide = Math.floor(Math.sqrt(MAX_STORED_PIXELS / aspectRatio));
  return Math.min(MAX_STORED_SIDE_PX, Math.floor(shortSide * aspectRatio));
}

export function getThumbnailSize(size: Size): Size {
  const shortSide = Math.min(size.width, size.height);
  return scaleSize(size, Math.min(1, THUMBNAIL_SHORT_SIDE_PX / shortSide));
}
