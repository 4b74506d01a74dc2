import type { Huddle, Turn } from '@quintet/contracts';

export function buildHuddle(overrides: Partial<Huddle> = {}): Huddle {
  return {
    id: 'huddle-1',
    userId: 'user-1',
    topic: 'Should we drop the free tier?',
    title: 'Free tier or trial?',
    status: 'ended',
    summaryStatus: 'ready',
    createdAt: '2027-01-11T12:00:00Z',
    lastActivityAt: '2027-01-11T12:00:00Z',
    secondsUsed: 130,
    chargedMinutes: 3,
    epoch: 1,
    version: 1,
    ...overrides,
  };
}

export function buildTurn(overrides: Partial<Turn> = {}): Turn {
  return {
    id: 'turn-1',
    huddleId: 'huddle-1',
    roundId: 'round-1',
    sequence: 1,
    speaker: 'user',
    text: 'Should we drop the free tier?',
    segments: [],
    playedSegmentCount: 0,
    status: 'played',
    isComplete: true,
    isLastInRound: false,
    source: 'typed',
    createdAt: '2027-01-11T12:00:00Z',
    ...overrides,
  };
}
