import type { Turn } from '@quintet/contracts';
import { buildTurn } from '../huddleRecords';

/** A complete, pending advisor turn of two segments, whose id is `turn-<sequence>`. */
export function createPendingTurn(sequence: number, change: Partial<Turn> = {}): Turn {
  return buildTurn({
    id: `turn-${sequence}`,
    roundId: 'round',
    sequence,
    speaker: 'skeptic',
    text: '',
    segments: ['First.', 'Second.'],
    status: 'pending',
    ...change,
  });
}
