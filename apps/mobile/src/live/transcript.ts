import type { PlaybackPosition, Turn } from '@quintet/contracts';
import type { LiveApi } from '../api/live';
import { applyPosition, applySnapshot, upsertTurns } from './transcriptTurns';

export interface Transcript {
  /** Every known turn by `sequence`, whatever its status. */
  getTurns(): readonly Turn[];
  hasOlderTurns(): boolean;
  receiveTurn(turn: Turn): void;
  recordPosition(position: PlaybackPosition): void;
  /** Replaces the transcript with the server's newest page. */
  reload(): Promise<void>;
  loadOlderTurns(): Promise<void>;
}

export function createTranscript(liveApi: LiveApi): Transcript {
  let turns: readonly Turn[] = [];
  let olderCursor: string | null = null;

  return {
    getTurns: () => turns,
    hasOlderTurns: () => olderCursor !== null,
    receiveTurn(turn) {
      turns = upsertTurns(turns, [turn]);
    },
    recordPosition(position) {
      turns = applyPosition(turns, position);
    },
    async reload() {
      const knownIds = new Set(turns.map(turn => turn.id));
      const page = await liveApi.listTurns();
      turns = applySnapshot(turns, page.turns, knownIds);
      olderCursor = page.nextCursor;
    },
    async loadOlderTurns() {
      const cursor = olderCursor;
      if (cursor === null) return;
      const page = await liveApi.listTurns(cursor);
      if (olderCursor !== cursor) return;
      turns = upsertTurns(turns, page.turns);
      olderCursor = page.nextCursor;
    },
  };
}
