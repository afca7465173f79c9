import { scaleSize, type Size } from './photoSize';

/** Android resizes in one bilinear pass, which aliases when it reduces by more than half. */
export function getResizeSteps(source: Size, target: Size): Size[] {
  if (source.width === target.width && source.height === target.height) return [];
  if (source.width <= target.width * 2) return [{ width: target.width, height: target.height }];
  const halfSize = scaleSize(source, 0.5);
  return [halfSize, ...getResizeSteps(halfSize, target)];
}
