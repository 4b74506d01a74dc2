import type { RoundCreation, Turn } from '@quintet/contracts';
import type { ApiClient } from '../api/apiClient';
import { createLiveApi } from '../api/live';
import { createResumeListener } from '../car/resumeListener';
import type { SpokenCommand } from '../car/spokenCommands';
import { runExclusive } from '../common/runExclusive';
import type { Services } from '../services';
import type { OutputLog } from '../voice/outputLog';
import { createConnection, type Connection } from './connection/connection';
import { isRunning } from './connection/phase';
import { createInput } from './input/input';
import type { LivePreferences } from './liveSession';
import { createDelivery } from './outbox/delivery';
import { createOutbox } from './outbox/outbox';
import { createPlayback, type Playback } from './playback/playback';
import type { SessionParts } from './selectLiveState';
import { createTranscript } from './transcript';

export interface ConversationOptions {
  huddleId: string;
  api: ApiClient;
  services: Services;
  outputLog: OutputLog;
  getPreferences: () => LivePreferences;
  onLevel: (level: number) => void;
  onChange: () => void;
}

/** Connects the parts of the conversation. Each decides for itself; this only passes messages. */
export function createConversation(options: ConversationOptions) {
  const { huddleId, api, services, getPreferences, onChange } = options;
  const liveApi = createLiveApi(api, huddleId);
  const shared = {
    ...options,
    liveApi,
    clientId: api.clientId,
    getPlaybackPosition: () => playback.getLastPosition(),
    onRequestFailure: (error: unknown) => connection.handleRequestFailure(error),
  };

  const transcript = createTranscript(liveApi);
  const outbox = createOutbox(shared);
  const playback: Playback = createPlayback({
    ...shared,
    onSegmentStart: position => transcript.recordPosition(position),
  });
  const resumeListener = createResumeListener({ ...shared, onResume: resumeAutomatically });
  const input = createInput({
    ...shared,
    outbox,
    resumeListener,
    isRoundUnderway: () => playback.getState().queue.round !== null,
    onInterrupt: () => playback.interrupt(),
    onCommand: runCommand,
  });
  const delivery = createDelivery({
    ...shared,
    outbox,
    isTurnStored: turnId => transcript.getTurns().some(turn => turn.id === turnId),
    onText: (chunk, text) => input.receiveText(chunk, text),
    onStored: receiveTurn,
  });
  const connection: Connection = createConnection({
    ...shared,
    transcript,
    // The previous session adds its last chunk to the stored outbox when it stops the recorder.
    prepare: () => runExclusive(services.recorder, () => outbox.claim()),
    onJoined(huddle, isNewEpoch) {
      const turns = transcript.getTurns();
      if (isNewEpoch) playback.reset(turns.filter(turn => turn.status === 'played').at(-1));
      turns.forEach(turn => playback.receiveTurn(turn));
      delivery.withholdIfOutdated(huddle);
      outbox.setEpoch(huddle.epoch);
    },
    onRefreshed(huddle) {
      void outbox.releaseIfClaimed().then(() => delivery.withholdIfOutdated(huddle));
    },
  });

  function receiveTurn(turn: Turn) {
    if (turn.huddleId !== huddleId) return;
    transcript.receiveTurn(turn);
    playback.receiveTurn(turn);
    onChange();
  }

  function resumeAutomatically() {
    void connection.resume(connection.getState().huddle?.epoch);
  }

  function requestRound(reason: RoundCreation['reason']) {
    const epoch = connection.getJoinedEpoch();
    if (epoch !== null) void playback.requestRound(reason, epoch);
  }

  function runCommand(command: SpokenCommand) {
    if (command === 'skip') return requestRound('skip');
    if (command === 'end') return void connection.end();
    resumeListener.start();
    void connection.pause('user');
  }

  api.socket.on('turn', receiveTurn);

  return {
    connection,
    input,
    playback,
    transcript,
    requestRound,
    resumeAutomatically,

    getParts: (): SessionParts => ({
      connection: connection.getState(),
      input: input.getState(),
      outbox: outbox.getState(),
      uploadSchedule: delivery.getUploadSchedule(),
      playback: playback.getState(),
      turns: transcript.getTurns(),
      hasOlderTurns: transcript.hasOlderTurns(),
      isListeningForResume: resumeListener.isListening(),
    }),

    updateInput() {
      const { phase } = connection.getState();
      const isPausedByUser = phase.name === 'paused' && phase.reason === 'user';
      if (!isPausedByUser || !getPreferences().isCarMode) resumeListener.stop();
      input.update(phase.name === 'active');
      if (phase.name === 'failed' && phase.code === 'not_found') outbox.clear();
      delivery.update(connection.getJoinedEpoch());
    },

    updatePlayback(isNoticeSpeaking: boolean) {
      if (!isRunning(connection.getState().phase)) playback.reset();
      const { isHoldingPlayback, hasVoice } = input.getState();
      playback.update({
        joinedEpoch: connection.getJoinedEpoch(),
        isHeld: isHoldingPlayback || isNoticeSpeaking || outbox.getState().turns.length > 0,
        hasVoice,
        speed: getPreferences().settings.voiceSpeed,
      });
    },

    /** Releases the microphone and the player at once. What is unsent stays in storage. */
    async close() {
      api.socket.off('turn', receiveTurn);
      const pauseRequest = connection.close();
      resumeListener.stop();
      input.update(false);
      delivery.stop();
      playback.reset();
      playback.update({ joinedEpoch: null, isHeld: false, hasVoice: false, speed: 1 });
      await runExclusive(services.recorder, () => outbox.waitUntilSaved());
      await pauseRequest;
    },
  };
}
