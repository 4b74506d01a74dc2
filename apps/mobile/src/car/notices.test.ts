import { CONNECTED, createPausedPhase, ENDED, OPENING } from '../live/connection/phase';
import { deriveNotices, INITIAL_NOTICE_STATE, type NoticeFacts } from './notices';

const ACTIVE: NoticeFacts = {
  phase: CONNECTED,
  creditBalance: 30,
  isEnding: false,
  isListeningForResume: false,
};
const PAUSED = createPausedPhase('user');

function listNotices(...changes: Partial<NoticeFacts>[]) {
  let state = INITIAL_NOTICE_STATE;
  return changes.flatMap(change => {
    const result = deriveNotices(state, { ...ACTIVE, ...change });
    state = result.state;
    return result.notices;
  });
}

test('opening a huddle is silent', () => {
  expect(listNotices({ phase: OPENING }, {})).toEqual([]);
});

test('the last credit is announced once', () => {
  expect(listNotices({}, { creditBalance: 1 }, { creditBalance: 1 })).toEqual(['lowCredits']);
});

test('a pause is announced with its reason, and so is the resume', () => {
  expect(listNotices({}, { phase: createPausedPhase('idle') }, { phase: OPENING }, {})).toEqual([
    'idle',
    'resumed',
  ]);
});

test('the end of listening for "resume" is silent', () => {
  expect(listNotices({}, { phase: PAUSED, isListeningForResume: true }, { phase: PAUSED })).toEqual(
    ['sayResume']
  );
});

test('End is not announced as a pause first', () => {
  expect(listNotices({}, { phase: PAUSED, isEnding: true }, { phase: ENDED })).toEqual(['ended']);
});
