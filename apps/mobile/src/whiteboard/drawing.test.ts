import {
  createDrawing,
  getVisibleStrokes,
  hasInk,
  reduceDrawing,
  type DrawingAction,
  type Stroke,
} from './drawing';

const red: Stroke = { ink: 'red', points: [[1, 1]] };
const blue: Stroke = { ink: 'blue', points: [[2, 2]] };

const UNDO = { type: 'undo' } as const;
const REDO = { type: 'redo' } as const;
const CLEAR = { type: 'edit', edit: 'clear' } as const;
const DRAW_BLUE = { type: 'edit', edit: blue } as const;

function applyActions(...actions: DrawingAction[]): Stroke[] {
  return getVisibleStrokes(actions.reduce(reduceDrawing, createDrawing([red])));
}

test('undo removes the last stroke', () => {
  expect(applyActions(DRAW_BLUE, UNDO)).toEqual([red]);
});

test('redo restores a stroke, however often undo was pressed', () => {
  expect(applyActions(UNDO, UNDO, REDO)).toEqual([red]);
});

test('a new stroke discards what was undone', () => {
  expect(applyActions(UNDO, DRAW_BLUE, REDO)).toEqual([blue]);
});

test('clearing hides the earlier strokes', () => {
  expect(applyActions(CLEAR, DRAW_BLUE)).toEqual([blue]);
});

test('clearing can be undone', () => {
  expect(applyActions(CLEAR, UNDO)).toEqual([red]);
});

test('eraser strokes alone are nothing to share', () => {
  expect(hasInk([{ ...red, ink: 'paper' }])).toBe(false);
});
