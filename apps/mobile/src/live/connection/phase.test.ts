import type { Huddle } from '@quintet/contracts';
import {
  CONNECTED,
  createPausedPhase,
  DISCONNECTED,
  ENDED,
  getPhaseAfterStatus,
  NOT_FOUND,
  OPENING,
} from './phase';

const PAUSED = createPausedPhase('user');
const ELSEWHERE = createPausedPhase('other_device');

test.each([
  ['an active huddle stays active', CONNECTED, {}, CONNECTED],
  ['another client takes an active huddle', CONNECTED, { clientId: 'other' }, ELSEWHERE],
  ['another client takes a paused huddle', PAUSED, { clientId: 'other' }, ELSEWHERE],
  [
    'another client took it and paused it',
    DISCONNECTED,
    { clientId: 'other', status: 'paused' },
    ELSEWHERE,
  ],
  [
    'a pause for a lost connection is resumed',
    CONNECTED,
    { status: 'paused', pauseReason: 'disconnected' },
    DISCONNECTED,
  ],
  [
    'any other pause is shown',
    CONNECTED,
    { status: 'paused', pauseReason: 'other_huddle' },
    createPausedPhase('other_huddle'),
  ],
  ['a local pause outlasts a status that is still active', PAUSED, {}, PAUSED],
  ['an End from anywhere ends it', PAUSED, { status: 'ended' }, ENDED],
  ['a status does not disturb a resume in progress', OPENING, { status: 'ended' }, OPENING],
  ['a deletion always applies', OPENING, { deletedAt: '2026-01-01T00:00:00Z' }, NOT_FOUND],
])('%s', (_name, phase, change, expectedPhase) => {
  const huddle = { status: 'active', clientId: 'this', ...change } as Huddle;

  expect(getPhaseAfterStatus(phase, huddle, 'this')).toEqual(expectedPhase);
});
