const MAX_LONG_SIDE_PX = 640;

interface Size {
  width: number;
  height: number;
}

/** Returns the size to which a photo is reduced for detection. It never enlarges. */
export function getWorkingSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_LONG_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
