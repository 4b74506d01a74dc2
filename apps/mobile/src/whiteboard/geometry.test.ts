import fc from 'fast-check';
import type { Point } from './drawing';
import { appendPoint, createPathData, getFitScale, toDrawingPoint } from './geometry';

test('a path curves through the midpoints and ends at the last point', () => {
  const points: Point[] = [
    [0, 0],
    [10, 0],
    [10, 10],
  ];

  expect(createPathData(points)).toBe('M0 0L0 0Q10 0 10 5L10 10');
});

test('a point next to the previous one is dropped', () => {
  expect(appendPoint([[0, 0]], [1, 1])).toEqual([[0, 0]]);
});

test('a drawing from a larger canvas shrinks to fit', () => {
  expect(getFitScale([{ ink: 'red', points: [[100, 600]] }], { width: 800, height: 300 })).toBe(
    0.5
  );
});

test('a stroke, even one that leaves the canvas, never shrinks the drawing', () => {
  const coordinate = fc.integer({ min: -500, max: 2000 });
  const length = fc.integer({ min: 100, max: 1000 });
  const property = fc.property(
    fc.tuple(coordinate, coordinate),
    fc.record({ width: length, height: length }),
    fc.double({ min: 0.1, max: 1, noNaN: true }),
    (touch, canvas, scale) => {
      const points = [toDrawingPoint(touch, canvas, scale)];

      expect(getFitScale([{ ink: 'red', points }], canvas)).toBeGreaterThan(scale - 1e-9);
    }
  );

  fc.assert(property, { seed: 1 });
});
