import type { Speaker, Turn } from '@quintet/contracts';
import { buildTranscriptRows, type TranscriptRow } from '../transcript/transcriptRows';

/**
 * A link to a turn starts the list at that turn. Scrolling to it would first have to render every
 * earlier row, because their heights are unknown.
 */
export type TranscriptView =
  | { name: 'all' }
  | { name: 'speaker'; speaker: Speaker }
  | { name: 'linkedTurn'; turnId: string; earlierRowCount: number };

export interface VisibleRows {
  rows: TranscriptRow[];
  linkedRow: TranscriptRow | undefined;
  hasEarlierRows: boolean;
}

/** Consecutive user turns share a row, so the row of a turn can start with an earlier turn. */
function findRowIndex(rows: readonly TranscriptRow[], turn: Turn): number {
  return rows.filter(row => row.turn.sequence <= turn.sequence).length - 1;
}

export function selectVisibleRows(turns: readonly Turn[], view: TranscriptView): VisibleRows {
  const rows = buildTranscriptRows(turns).map(row => ({ ...row, unspokenText: undefined }));
  const allRows = { rows, linkedRow: undefined, hasEarlierRows: false };
  switch (view.name) {
    case 'all':
      return allRows;
    case 'speaker':
      return { ...allRows, rows: rows.filter(row => row.turn.speaker === view.speaker) };
    case 'linkedTurn': {
      const turn = turns.find(({ id }) => id === view.turnId);
      if (!turn) return allRows;
      const rowIndex = findRowIndex(rows, turn);
      const startIndex = Math.max(0, rowIndex - view.earlierRowCount);
      return {
        rows: rows.slice(startIndex),
        linkedRow: rows[rowIndex],
        hasEarlierRows: startIndex > 0,
      };
    }
  }
}
