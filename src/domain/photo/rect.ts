import type { Size } from './photoSize';

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}
