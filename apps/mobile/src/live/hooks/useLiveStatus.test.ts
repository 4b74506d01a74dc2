import { i18n } from '../../i18n';
import type { LiveState } from '../liveState';
import { describeStatus } from './useLiveStatus';

const SPEAKING = { name: 'speaking', advisorId: 'strategist', nextAdvisorId: null } as const;
const DISCONNECTED = { name: 'active', isConnected: false } as const;

function getStatus(overrides: Partial<LiveState>) {
  const state = {
    phase: { name: 'active', isConnected: true },
    activity: { name: 'waiting' },
    talkState: 'idle',
    isVoiceAudible: true,
    ...overrides,
  };
  return describeStatus(state as LiveState, i18n.t);
}

test.each<[string, Partial<LiveState>]>([
  ['Joining the panel', { phase: { name: 'opening' } }],
  ['Your turn', {}],
  ['Transcribing', { activity: { name: 'transcribing' } }],
  ['The panel is thinking', { activity: { name: 'thinking', advisorId: null } }],
  ['Vera is thinking', { activity: { name: 'thinking', advisorId: 'skeptic' } }],
  ['Marcus is speaking · Nadia is next', { activity: { ...SPEAKING, nextAdvisorId: 'humanist' } }],
  ['Marcus is writing', { activity: SPEAKING, isVoiceAudible: false }],
  ['Reconnecting', { phase: DISCONNECTED, activity: { name: 'listening' } }],
  ['Listening', { phase: DISCONNECTED, activity: { name: 'listening' }, talkState: 'held' }],
])('the status reads "%s"', (expectedText, state) => {
  expect(getStatus(state).text).toBe(expectedText);
});

test('a screen reader stays silent while an advisor speaks', () => {
  expect(getStatus({ activity: SPEAKING }).isAnnounced).toBe(false);
});

test('a screen reader stays silent while the microphone listens', () => {
  expect(getStatus({ activity: { name: 'listening' } }).isAnnounced).toBe(false);
});
