import type { Speaker, Turn } from '@quintet/contracts';

/** The props of a TurnRow. All but `turn` are primitives, so that an unchanged row is memoized. */
export interface TranscriptRow {
  /** The first turn of the row. Its id is the row's key. */
  turn: Turn;
  text: string;
  /** Segments that have arrived but are not yet spoken. */
  unspokenText?: string;
  replyToSpeaker?: Speaker;
  /** The previous row has the same speaker. */
  isContinuation?: boolean;
}

const isUserText = (turn: Turn) => turn.speaker === 'user' && !turn.attachmentId;

function splitText(turn: Turn): Pick<TranscriptRow, 'text' | 'unspokenText'> {
  if (turn.segments.length === 0) return { text: turn.text };
  return {
    text: turn.segments.slice(0, turn.playedSegmentCount).join(' '),
    unspokenText: turn.segments.slice(turn.playedSegmentCount).join(' '),
  };
}

/** Returns one row for each turn, except that consecutive user turns share a row. */
export function buildTranscriptRows(turns: readonly Turn[]): TranscriptRow[] {
  const speakersByTurnId = new Map(turns.map(turn => [turn.id, turn.speaker]));
  const rows: TranscriptRow[] = [];

  for (const turn of turns) {
    const previousRow = rows.at(-1);
    if (previousRow && isUserText(previousRow.turn) && isUserText(turn)) {
      // Speech that was cut into two turns is one thought; typed messages stay separate lines.
      const isOneThought = previousRow.turn.source === 'voice' && turn.source === 'voice';
      previousRow.text += (isOneThought ? ' ' : '\n') + turn.text;
      continue;
    }
    rows.push({
      turn,
      ...splitText(turn),
      replyToSpeaker: speakersByTurnId.get(turn.replyToTurnId ?? ''),
      isContinuation: previousRow?.turn.speaker === turn.speaker,
    });
  }
  return rows;
}
