import type { Turn } from '@quintet/contracts';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { buildTurn } from '../../../../test/huddleRecords';
import '../../../i18n';
import { TurnMeta } from '../../../transcript/TurnMeta';
import { LiveSessionContext } from '../../hooks/useLiveState';
import type { LiveSession } from '../../liveSession';
import type { LiveState } from '../../liveState';
import { Transcript } from './Transcript';

// Each advisor row draws one TurnMeta, so its calls are the rows that render.
jest.mock('../../../transcript/TurnMeta', () => ({ TurnMeta: jest.fn(() => null) }));

const EARLIER_TURNS = [
  buildTurn({ id: 'topic' }),
  buildTurn({ id: 'point', speaker: 'skeptic', segments: ['Why?'], playedSegmentCount: 1 }),
];

function buildReply(segments: string[], isComplete = false): Turn {
  return buildTurn({
    id: 'reply',
    speaker: 'builder',
    replyToTurnId: 'point',
    segments,
    isComplete,
  });
}

async function renderTranscript(isVoiceAudible: boolean) {
  const store = createStore<Partial<LiveState>>(() => ({
    phase: { name: 'active', isConnected: true },
    turns: [...EARLIER_TURNS, buildReply(['Test it.'])],
    queuedTurns: [],
    isVoiceAudible,
  }));
  render(
    <NavigationContainer>
      <LiveSessionContext value={{ store } as unknown as LiveSession}>
        <Transcript isDraftHidden={false} onEditDraft={jest.fn()} />
      </LiveSessionContext>
    </NavigationContainer>
  );
  await screen.findByText('Test it.');
  return (reply: Turn) => act(() => store.setState({ turns: [...EARLIER_TURNS, reply] }));
}

test('a streamed segment re-renders one row', async () => {
  const streamReply = await renderTranscript(true);
  jest.mocked(TurnMeta).mockClear();

  streamReply(buildReply(['Test it.', 'By Friday.']));

  expect(screen.getByText('Test it. By Friday.')).toBeOnTheScreen();
  expect(jest.mocked(TurnMeta).mock.calls.map(([props]) => props.text)).toEqual([
    'replying to Vera',
  ]);
});

test('without voices, a screen reader reads a reply once it is complete', async () => {
  const streamReply = await renderTranscript(false);

  streamReply(buildReply(['Test it.', 'By Friday.'], true));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock.calls).toEqual([
    ['Theo: Test it. By Friday.', { queue: true }],
  ]);
});

test('a screen reader does not read a reply over the advisor’s voice', async () => {
  const streamReply = await renderTranscript(true);

  streamReply(buildReply(['Test it.', 'By Friday.'], true));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).not.toHaveBeenCalled();
});
