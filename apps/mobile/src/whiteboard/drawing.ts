export const PEN_COLORS = ['black', 'blue', 'red', 'green'] as const;

export type PenColor = (typeof PEN_COLORS)[number];

/** The eraser draws in the colour of the paper. */
export type Ink = PenColor | 'paper';

export type Point = readonly [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

export interface Stroke {
  ink: Ink;
  points: readonly Point[];
}

export interface Drawing {
  /** Every edit, oldest first. Clearing is an edit too, so that it can be undone. */
  edits: readonly (Stroke | 'clear')[];
  /** The edits from this index on are undone. */
  appliedCount: number;
}

export type DrawingAction =
  { type: 'edit'; edit: Stroke | 'clear' } | { type: 'undo' } | { type: 'redo' };

export function createDrawing(strokes: readonly Stroke[]): Drawing {
  return { edits: strokes, appliedCount: strokes.length };
}

export function reduceDrawing({ edits, appliedCount }: Drawing, action: DrawingAction): Drawing {
  switch (action.type) {
    case 'edit':
      return {
        edits: [...edits.slice(0, appliedCount), action.edit],
        appliedCount: appliedCount + 1,
      };
    case 'undo':
      return { edits, appliedCount: Math.max(0, appliedCount - 1) };
    case 'redo':
      return { edits, appliedCount: Math.min(edits.length, appliedCount + 1) };
  }
}

export function getVisibleStrokes({ edits, appliedCount }: Drawing): Stroke[] {
  const applied = edits.slice(0, appliedCount);
  return applied.slice(applied.lastIndexOf('clear') + 1).filter(edit => edit !== 'clear');
}

export function hasInk(strokes: readonly Stroke[]): boolean {
  return strokes.some(({ ink }) => ink !== 'paper');
}
