/** An upright image, row by row, with four bytes (RGBA) a pixel. */
export interface PixelImage {
  data: Uint8Array;
  width: number;
  height: number;
}
