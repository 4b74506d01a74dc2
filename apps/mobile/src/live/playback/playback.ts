import type { PlaybackPosition, RoundCreation, Turn } from '@quintet/contracts';
import { v4 as createUuid } from 'uuid';
import type { LiveApi } from '../../api/live';
import type { Services } from '../../services';
import type { OutputLog } from '../../voice/outputLog';
import { createClipLoader } from './clipLoader';
import {
  cancelRound,
  EMPTY_QUEUE,
  expectRound,
  getCurrentPosition,
  listUpcomingSegments,
  receiveTurn,
  removeFinishedTurn,
  startSegment,
  type PlaybackQueue,
} from './playbackQueue';
import { createPlaybackReporter } from './playbackReporter';
import { createSegmentPlayer } from './segmentPlayer';
import { createTextClip } from './textClip';

export interface PlaybackConditions {
  /** Null while the server cannot be told what plays. No further segment starts then. */
  joinedEpoch: number | null;
  isHeld: boolean;
  hasVoice: boolean;
  speed: number;
}

export interface PlaybackState {
  queue: PlaybackQueue;
  isBlocked: boolean;
  isVoiceFailing: boolean;
}

export interface Playback {
  getState(): PlaybackState;
  getLastPosition(): PlaybackPosition | undefined;
  update(conditions: PlaybackConditions): void;
  receiveTurn(turn: Turn): void;
  /** Forgets the queue, since a new epoch has no pending turn. `lastTurn` ends its transcript. */
  reset(lastTurn?: Turn): void;
  /** Stops the round for good, at the current position. */
  interrupt(): void;
  requestRound(reason: RoundCreation['reason'], epoch: number): Promise<void>;
  unblock(): void;
}

interface PlaybackOptions {
  liveApi: LiveApi;
  services: Pick<Services, 'clock' | 'player'>;
  outputLog: OutputLog;
  onSegmentStart: (position: PlaybackPosition) => void;
  onRequestFailure: (error: unknown) => void;
  onChange: () => void;
}

/** Plays the advisors' segments in order. It takes effect on the next `update`. */
export function createPlayback(options: PlaybackOptions): Playback {
  const { liveApi, services, onChange } = options;
  const loader = createClipLoader(options);
  const player = createSegmentPlayer(options.outputLog, onChange);
  const reporter = createPlaybackReporter(liveApi);
  let queue = EMPTY_QUEUE;

  function finishTurn() {
    const wasInRound = queue.round !== null;
    queue = removeFinishedTurn(queue);
    const position = reporter.getLastPosition();
    if (wasInRound && !queue.round && position) reporter.report({ type: 'finished', position });
  }

  function startNextSegment({ hasVoice, speed }: PlaybackConditions) {
    const [segment] = listUpcomingSegments(queue);
    if (!segment) return;
    const audio = hasVoice ? loader.takeClip(segment) : 'failed';
    if (audio === 'loading') return;
    const clip = typeof audio === 'object' ? audio : createTextClip(services.clock, segment.text);
    const position = { turnId: segment.turnId, segmentCount: segment.index + 1 };
    queue = startSegment(queue);
    player.play(segment, clip, speed);
    reporter.report({ type: 'started', position });
    options.onSegmentStart(position);
  }

  function interrupt() {
    if (!queue.round) return;
    const position = getCurrentPosition(queue) ?? reporter.getLastPosition();
    queue = cancelRound(queue);
    player.stop();
    if (position) reporter.report({ type: 'interrupted', position });
  }

  return {
    getState: () => ({ queue, isBlocked: player.isBlocked(), isVoiceFailing: loader.isFailing() }),
    getLastPosition: () => reporter.getLastPosition(),

    update(conditions) {
      const isJoined = conditions.joinedEpoch !== null;
      reporter.setEpoch(conditions.joinedEpoch);
      const isStuck = player.isBlocked() && !conditions.hasVoice;
      if (isStuck || player.getSegment()?.turnId !== queue.turns[0]?.id) player.stop();
      player.setPaused(conditions.isHeld);
      if (!player.getSegment()) {
        finishTurn();
        if (isJoined && !conditions.isHeld) startNextSegment(conditions);
      }
      loader.prefetch(isJoined && conditions.hasVoice ? listUpcomingSegments(queue) : []);
    },

    receiveTurn(turn) {
      queue = receiveTurn(queue, turn);
    },

    reset(lastTurn) {
      queue = { ...EMPTY_QUEUE, lastSequence: lastTurn?.sequence ?? EMPTY_QUEUE.lastSequence };
      if (lastTurn?.speaker === 'user') queue = expectRound(queue, null);
    },

    interrupt,

    async requestRound(reason, epoch) {
      const position = getCurrentPosition(queue);
      if (reason === 'skip' ? !position : queue.round) return;
      const id = createUuid();
      queue = expectRound(cancelRound(queue), id);
      onChange();
      const playbackPosition = position ?? reporter.getLastPosition();
      let hasReplies = false;
      try {
        ({ hasReplies } = await liveApi.createRound({ id, epoch, reason, playbackPosition }));
      } catch (error) {
        options.onRequestFailure(error);
      }
      if (hasReplies || queue.round?.id !== id || queue.turns.length > 0) return;
      queue = cancelRound(queue);
      if (position) reporter.report({ type: 'interrupted', position });
      onChange();
    },

    unblock: () => player.unblock(),
  };
}
