import type { SkCanvas } from '@shopify/react-native-skia';

/** Lengths are in the units of the canvas on which the text is painted. */
export interface TextBlockStyle {
  fontSize: number;
  lineHeight: number;
  color: string;
  /** Lines wrap at this width. */
  width: number;
  /** Relative to the direction of the text. */
  align: 'start' | 'end';
  isRightToLeft: boolean;
}

export interface TextBlock {
  height: number;
  paint(canvas: SkCanvas, x: number, y: number): void;
}

export type LayOutText = (text: string, style: TextBlockStyle) => Promise<TextBlock>;
