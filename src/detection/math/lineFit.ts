import { toDegrees } from './scalar';

/** y = intercept + slope × x. In an image the origin is the centre and y points down. */
export interface Line {
  slope: number;
  intercept: number;
}

/** Below this sum of squares, the x values count as equal. */
const MIN_X_SCATTER = 1e-6;

/** Returns the tilt of an image line, positive when its right end is higher. */
export function getLineAngleDeg({ slope }: Line): number {
  return toDegrees(Math.atan(-slope));
}

/** Accumulates points for a weighted least-squares line. */
export class LineFit {
  private sumWeight = 0;
  private sumX = 0;
  private sumY = 0;
  private sumXX = 0;
  private sumXY = 0;

  addPoint(x: number, y: number, weight: number): void {
    this.sumWeight += weight;
    this.sumX += weight * x;
    this.sumY += weight * y;
    this.sumXX += weight * x * x;
    this.sumXY += weight * x * y;
  }

  /** Adds a point with Tukey's biweight: it counts less with distance from `line`, to `tolerance`. */
  addInlier(x: number, y: number, weight: number, line: Line, tolerance: number): void {
    const distance = (y - line.intercept - line.slope * x) / tolerance;
    const closeness = 1 - distance * distance;
    if (closeness > 0) this.addPoint(x, y, weight * closeness * closeness);
  }

  /**
   * Returns null when the points determine no slope. `slopePenalty` is a ridge term: the inverse
   * variance of a zero-mean prior on the slope.
   */
  getLine(slopePenalty = 0): Line | null {
    if (this.sumWeight === 0) return null;
    const meanX = this.sumX / this.sumWeight;
    const scatter = this.sumXX - meanX * this.sumX + slopePenalty;
    if (scatter < MIN_X_SCATTER) return null;
    const slope = (this.sumXY - meanX * this.sumY) / scatter;
    return { slope, intercept: this.sumY / this.sumWeight - slope * meanX };
  }
}
