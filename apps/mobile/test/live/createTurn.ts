import type { Turn } from '@quintet/contracts';

/** A complete, pending advisor turn of two segments, whose id is `turn-<sequence>`. */
export function createPendingTurn(sequence: number, change: Partial<Turn> = {}): Turn {
  return {
    id: `turn-${sequence}`,
    huddleId: 'huddle',
    roundId: 'round',
    sequence,
    speaker: 'skeptic',
    text: '',
    segments: ['First.', 'Second.'],
    playedSegmentCount: 0,
    status: 'pending',
    isComplete: true,
    isLastInRound: false,
    source: 'voice',
    createdAt: '2026-01-01T00:00:00Z',
    ...change,
  };
}
