import type { Point, Size, Stroke } from './drawing';

/** Closer points are mostly the tremor of a finger. */
const MIN_POINT_DISTANCE = 2;

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Converts a touch on the canvas to the drawing's coordinates, and keeps it on the canvas. */
export function toDrawingPoint([x, y]: Point, canvas: Size, scale: number): Point {
  const convert = (value: number, limit: number) =>
    Math.floor((10 * Math.min(Math.max(value, 0), limit)) / scale) / 10;
  return [convert(x, canvas.width), convert(y, canvas.height)];
}

export function appendPoint(points: readonly Point[], point: Point): readonly Point[] {
  const last = points[points.length - 1];
  const isTooClose =
    last && Math.hypot(point[0] - last[0], point[1] - last[1]) < MIN_POINT_DISTANCE;
  return isTooClose ? points : [...points, point];
}

/** Curves through the midpoints of the segments, with each point as the control point. */
export function createPathData(points: readonly Point[]): string {
  return points
    .map(([x, y], index) => {
      const next = points[index + 1];
      // A line of zero length shows a single point as a dot.
      if (index === 0) return `M${x} ${y}L${x} ${y}`;
      if (!next) return `L${x} ${y}`;
      return `Q${x} ${y} ${roundCoordinate((x + next[0]) / 2)} ${roundCoordinate((y + next[1]) / 2)}`;
    })
    .join('');
}

/** Shrinks a drawing from a larger canvas, such as before a rotation, until all its ink shows. */
export function getFitScale(strokes: readonly Stroke[], canvas: Size): number {
  let scale = 1;
  for (const { ink, points } of strokes) {
    if (ink === 'paper') continue;
    for (const [x, y] of points) scale = Math.min(scale, canvas.width / x, canvas.height / y);
  }
  return scale;
}
