import { LineFit } from './lineFit';

test('fits the line through two points', () => {
  const fit = new LineFit();
  fit.addPoint(0, 1, 1);
  fit.addPoint(2, 5, 3);
  expect(fit.getLine()).toEqual({ slope: 2, intercept: 1 });
});

test('gives no line for points with the same x', () => {
  const fit = new LineFit();
  fit.addPoint(3, 1, 1);
  fit.addPoint(3, 5, 1);
  expect(fit.getLine()).toBeNull();
});

test('ignores a point beyond the tolerance', () => {
  const line = { slope: 1, intercept: 0 };
  const fit = new LineFit();
  fit.addInlier(0, 0, 1, line, 2);
  fit.addInlier(4, 4, 1, line, 2);
  fit.addInlier(8, 11, 1, line, 2);
  expect(fit.getLine()).toEqual(line);
});
