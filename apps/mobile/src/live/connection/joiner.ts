import type { Huddle, PausedEvent, PlaybackPosition } from '@quintet/contracts';
import type { ApiClient } from '../../api/apiClient';
import { getFailureCode } from '../../api/apiError';
import type { LiveApi } from '../../api/live';
import { createTimer } from '../../common/timer';
import type { Services } from '../../services';
import type { LivePhase } from '../liveState';
import type { Transcript } from '../transcript';
import type { ConnectionStore } from './connectionStore';
import {
  CONNECTED,
  createPausedPhase,
  DISCONNECTED,
  getPhaseAfterServerPause,
  isActiveOnClient,
  NOT_FOUND,
} from './phase';

const RETRY_DELAY_MS = 2000;

export interface Joiner {
  /** The epoch under which the socket is joined. Null unless the phase is active and connected. */
  getJoinedEpoch(): number | null;
  /** Resolves when no resume request is in flight, so that the latest epoch is known. */
  waitForResume(): Promise<unknown>;
  requestResume(expectedEpoch?: number): Promise<void>;
  /** Joins the huddle and loads the transcript. Keeps trying while the phase is active. */
  join(isCurrent: () => boolean): Promise<void>;
  /** Does nothing unless the phase is active and disconnected. */
  reconnect(): Promise<void>;
  dispose(): void;
}

export interface JoinerOptions {
  huddleId: string;
  api: ApiClient;
  liveApi: LiveApi;
  services: Pick<Services, 'clock' | 'network'>;
  store: ConnectionStore;
  transcript: Transcript;
  getPlaybackPosition: () => PlaybackPosition | undefined;
  /** The transcript is current, and the phase is about to become active and connected. */
  onJoined: (huddle: Huddle, isNewEpoch: boolean) => void;
}

/** Makes this socket the audio device's, and restores that after every loss of the connection. */
export function createJoiner(options: JoinerOptions): Joiner {
  const { api, liveApi, services, store } = options;
  const retryTimer = createTimer(services.clock, () => void reconnect());
  let epoch: number | null = null;
  let resumeRequest: Promise<unknown> = Promise.resolve();
  let isOnline = true;

  const getJoinedEpoch = () => (store.getState().phase === CONNECTED ? epoch : null);

  function requestResume(expectedEpoch?: number) {
    const request = liveApi
      .resumeHuddle({ expectedEpoch, playbackPosition: options.getPlaybackPosition() })
      .then(huddle => store.receiveHuddle(huddle));
    resumeRequest = request.catch(() => undefined);
    return request;
  }

  /** A status event that arrived while the phase was `opening` has not taken effect yet. */
  function setActivePhase(phase: LivePhase) {
    store.setPhase(phase);
    const { huddle } = store.getState();
    if (huddle && !isActiveOnClient(huddle, api.clientId)) store.receiveHuddle(huddle);
  }

  function scheduleRetry() {
    setActivePhase(DISCONNECTED);
    if (store.getState().phase === DISCONNECTED) retryTimer.start(RETRY_DELAY_MS);
  }

  function handleFailure(error: unknown) {
    const code = getFailureCode(error);
    if (code === 'out_of_credits') return store.setPhase(createPausedPhase(code));
    if (code === 'not_found') return store.setPhase(NOT_FOUND);
    scheduleRetry();
  }

  async function join(isCurrent: () => boolean) {
    try {
      const { huddle } = store.getState();
      if (!huddle || !isActiveOnClient(huddle, api.clientId)) return scheduleRetry();
      // In this order no turn is missed: the server emits every change after the join.
      await liveApi.joinHuddle(huddle.epoch);
      await options.transcript.reload();
      if (!isCurrent()) return;
      options.onJoined(huddle, huddle.epoch !== epoch);
      epoch = huddle.epoch;
      setActivePhase(CONNECTED);
    } catch (error) {
      if (isCurrent()) handleFailure(error);
    }
  }

  async function reconnect() {
    retryTimer.cancel();
    // Resuming without a socket would be charged, and then paused again for lack of a heartbeat.
    if (store.getState().phase !== DISCONNECTED || !isOnline || !api.socket.connected) return;
    const isCurrent = store.beginOperation();
    try {
      const huddle = await liveApi.getHuddle();
      store.receiveHuddle(huddle);
      if (isCurrent() && huddle.status === 'paused') await requestResume(huddle.epoch);
    } catch (error) {
      if (isCurrent()) handleFailure(error);
      return;
    }
    if (isCurrent()) await join(isCurrent);
  }

  function handleConnectivityChange() {
    const isReachable = isOnline && api.socket.connected;
    if (isReachable) void reconnect();
    else if (store.getState().phase === CONNECTED) store.setPhase(DISCONNECTED);
  }

  function handleStatus(huddle: Huddle) {
    if (huddle.id === options.huddleId) store.receiveHuddle(huddle);
  }

  function handlePaused(event: PausedEvent) {
    if (event.huddleId !== options.huddleId || event.epoch !== getJoinedEpoch()) return;
    store.setPhase(getPhaseAfterServerPause(event.reason));
  }

  api.socket.on('connect', handleConnectivityChange).on('disconnect', handleConnectivityChange);
  api.socket.on('status', handleStatus).on('paused', handlePaused);
  const unsubscribeNetwork = services.network.subscribe(isNetworkOnline => {
    isOnline = isNetworkOnline;
    handleConnectivityChange();
  });

  return {
    getJoinedEpoch,
    waitForResume: () => resumeRequest,
    requestResume,
    join,
    reconnect,
    dispose() {
      retryTimer.cancel();
      unsubscribeNetwork();
      api.socket
        .off('connect', handleConnectivityChange)
        .off('disconnect', handleConnectivityChange);
      api.socket.off('status', handleStatus).off('paused', handlePaused);
    },
  };
}
