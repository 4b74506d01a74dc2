import type { Huddle, PauseRequest } from '@quintet/contracts';
import { v4 as createUuid } from 'uuid';
import { getFailureCode } from '../../api/apiError';
import type { Services } from '../../services';
import { createConnectionStore, type ConnectionState } from './connectionStore';
import { createJoiner, type JoinerOptions } from './joiner';
import {
  CONNECTED,
  createPausedPhase,
  DISCONNECTED,
  getInactivePhase,
  getPhaseAfterResumeFailure,
  isActiveOnClient,
  isRunning,
  needsPauseRequest,
  OPENING,
} from './phase';
import { sendPendingStops } from './pendingStops';
import { createStopSender } from './stopSender';

export type LocalPauseReason = NonNullable<PauseRequest['reason']>;

export interface Connection {
  getState(): ConnectionState;
  getJoinedEpoch(): number | null;
  load(): Promise<void>;
  start(huddle: Huddle): Promise<void>;
  /** With `expectedEpoch` it fails rather than take the huddle from another device. */
  resume(expectedEpoch?: number): Promise<void>;
  pause(reason: LocalPauseReason): Promise<void>;
  end(): Promise<boolean>;
  /** Interprets the failure of any other request for this huddle. */
  handleRequestFailure(error: unknown): void;
  /** Stops following the server at once, and pauses the huddle if it is active here. */
  close(): Promise<void>;
}

interface ConnectionOptions extends Omit<JoinerOptions, 'store'> {
  services: Pick<Services, 'clock' | 'network' | 'storage'>;
  /** Runs before this client continues the huddle, or shows one that no other client is using. */
  prepare: () => Promise<void>;
  /** The huddle is not active here, and both it and the transcript are current. */
  onRefreshed: (huddle: Huddle) => void;
  onChange: () => void;
}

/** Owns the phase, and sends the commands that change it to the server. */
export function createConnection(options: ConnectionOptions): Connection {
  const { api, huddleId, liveApi, services } = options;
  const store = createConnectionStore(api.clientId, services.clock, handleChange);
  const joiner = createJoiner({ ...options, store });
  const stopSender = createStopSender({
    api,
    services,
    onAnswer: huddle => (huddle ? store.receiveHuddle(huddle) : void refresh()),
  });
  let isClosed = false;

  function handleChange(previous: ConnectionState) {
    const { phase, huddle } = store.getState();
    options.onChange();
    if (previous.phase === CONNECTED && phase === DISCONNECTED) void joiner.reconnect();
    if (previous.huddle?.status !== huddle?.status || previous.huddle?.epoch !== huddle?.epoch) {
      void refresh();
    }
  }

  async function fetchHuddle(): Promise<Huddle> {
    const [huddle] = await Promise.all([liveApi.getHuddle(), options.transcript.reload()]);
    store.receiveHuddle(huddle);
    return huddle;
  }

  /** The server cuts the pending turns when a huddle stops, so the transcript is loaded again. */
  async function refresh() {
    const isStopped = () => !isClosed && !isRunning(store.getState().phase);
    const huddle = isStopped() ? await fetchHuddle().catch(() => null) : null;
    if (huddle && isStopped()) options.onRefreshed(huddle);
  }

  function beginOpening() {
    store.setPhase(OPENING);
    return store.beginOperation();
  }

  async function sendStop(action: 'end' | LocalPauseReason): Promise<boolean> {
    await joiner.waitForResume();
    const { phase, huddle } = store.getState();
    if (!huddle || isRunning(phase)) return false;
    const stop = { id: createUuid(), huddleId };
    const request = { epoch: huddle.epoch, playbackPosition: options.getPlaybackPosition() };
    if (action === 'end') return stopSender.send({ ...stop, action, request });
    if (!needsPauseRequest(huddle, api.clientId)) return true;
    return stopSender.send({ ...stop, action: 'pause', request: { ...request, reason: action } });
  }

  async function pause(reason: LocalPauseReason) {
    if (!isRunning(store.getState().phase)) return;
    store.setPhase(createPausedPhase(reason));
    await sendStop(reason);
  }

  return {
    getState: () => store.getState(),
    getJoinedEpoch: () => joiner.getJoinedEpoch(),

    async load() {
      if (isClosed) return;
      const isCurrent = beginOpening();
      try {
        const huddle = await fetchHuddle();
        const isActiveHere = isActiveOnClient(huddle, api.clientId);
        if (isCurrent() && (isActiveHere || huddle.status !== 'active')) await options.prepare();
        if (!isCurrent()) return;
        if (isActiveHere) return await joiner.join(isCurrent);
        options.onRefreshed(huddle);
        store.setPhase(getInactivePhase(huddle));
      } catch (error) {
        if (isCurrent()) store.setPhase({ name: 'failed', code: getFailureCode(error) });
      }
    },

    async start(huddle) {
      if (isClosed) return;
      const isCurrent = beginOpening();
      store.receiveHuddle(huddle);
      await options.prepare();
      if (isCurrent()) await joiner.join(isCurrent);
    },

    async resume(expectedEpoch) {
      const previousPhase = store.getState().phase;
      if (isClosed || previousPhase.name === 'active') return;
      const isCurrent = beginOpening();
      try {
        await options.prepare();
        // Resuming a huddle that is still active keeps its epoch, and a late pause would then apply.
        await sendPendingStops(api, services.storage, huddleId);
        if (isCurrent()) await joiner.requestResume(expectedEpoch);
      } catch (error) {
        if (!store.getState().huddle) await fetchHuddle().catch(() => null);
        const { huddle } = store.getState();
        const phase = getPhaseAfterResumeFailure(previousPhase, huddle, getFailureCode(error));
        if (isCurrent()) store.setPhase(phase);
      }
      if (isCurrent()) await joiner.join(isCurrent);
    },

    pause,

    async end() {
      store.setEnding(true);
      if (isRunning(store.getState().phase)) store.setPhase(createPausedPhase('user'));
      const isEnded = await sendStop('end');
      store.setEnding(false);
      return isEnded;
    },

    handleRequestFailure(error) {
      const code = getFailureCode(error);
      if (store.getState().phase !== CONNECTED) return;
      if (code === 'out_of_credits') {
        store.setPhase(createPausedPhase(code));
        void sendStop('user');
      } else if (['stale_epoch', 'huddle_not_active', 'not_found'].includes(code)) {
        // Reconnecting reads the huddle, which says what has happened to it.
        store.setPhase(DISCONNECTED);
      }
    },

    async close() {
      isClosed = true;
      joiner.dispose();
      stopSender.dispose();
      await pause('user');
    },
  };
}
