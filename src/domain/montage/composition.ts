import type { Size } from '../photo/photoSize';
import type { Rect } from '../photo/rect';
import type { Slice } from './slices';

/** A row of slices whose horizons lie on the middle row of `frame`. */
export interface Strip {
  frame: Rect;
  slices: Slice[];
  cornerRadius: number;
  /** Of the line that continues the horizon where there is no photo. */
  lineWidth: number;
}

export interface Caption {
  text: string;
  /** With `width`, the range within which `align` applies. */
  x: number;
  width: number;
  centerY: number;
  align: 'start' | 'end';
  fontSize: number;
  tone: 'foreground' | 'secondary';
  /** A dark area with soft edges, for text over photos. */
  scrim?: Rect;
}

/** Everything that one montage image shows, in pixels. */
export interface Composition {
  size: Size;
  strips: Strip[];
  captions: Caption[];
}

/** Returns an image that one strip fills. */
export function composeStrip(slices: Slice[], size: Size, lineWidth: number): Composition {
  const strip = { frame: { x: 0, y: 0, ...size }, slices, cornerRadius: 0, lineWidth };
  return { size, strips: [strip], captions: [] };
}

/** Edges are whole pixels, so that neighbouring slices neither overlap nor leave a seam. */
export function getSliceFrame({ frame }: Strip, { start, end }: Slice): Rect {
  const left = Math.round(frame.x + start * frame.width);
  const right = Math.round(frame.x + end * frame.width);
  return { x: left, y: frame.y, width: right - left, height: frame.height };
}
