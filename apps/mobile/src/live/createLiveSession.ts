import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { createNoticeSpeaker } from '../car/noticeSpeaker';
import type { Services } from '../services';
import { createOutputLog } from '../voice/outputLog';
import { createConversation } from './conversation';
import { createAudioFocus } from './lifecycle/audioFocus';
import { createAutoPause } from './lifecycle/autoPause';
import { createNotifier } from './lifecycle/notifier';
import type { LivePreferences, LiveSession } from './liveSession';
import { selectLiveState } from './selectLiveState';
import { createUpdateLoop } from './updateLoop';

export interface LiveSessionOptions {
  huddleId: string;
  api: ApiClient;
  services: Services;
  preferences: LivePreferences;
}

/**
 * Every part reports a change by calling `onChange`. That runs `update`, which hands each part the
 * conditions that it depends on and publishes the resulting state.
 */
export function createLiveSession(options: LiveSessionOptions): LiveSession {
  const { huddleId, api, services } = options;
  let { preferences } = options;
  const loop = createUpdateLoop(update);
  const onChange = () => loop.run();
  const outputLog = createOutputLog(services.clock);
  const levelStore = createStore(() => 0);

  const conversation = createConversation({
    huddleId,
    api,
    services,
    outputLog,
    getPreferences: () => preferences,
    onLevel: level => levelStore.setState(level),
    onChange,
  });
  const { connection, input, playback, transcript } = conversation;
  const noticeSpeaker = createNoticeSpeaker(services.announcer, outputLog, onChange);
  const audioFocus = createAudioFocus({
    services,
    onPause: () => void connection.pause('interruption'),
    onResume: conversation.resumeAutomatically,
  });
  const autoPause = createAutoPause({
    services,
    onPause: reason => void connection.pause(reason),
    onForegroundChange: isInForeground => input.setInForeground(isInForeground),
    onChange,
  });
  const notifier = createNotifier(
    services,
    action => void (action === 'end' ? connection.end() : connection.pause('user'))
  );
  const store = createStore(() => selectLiveState(conversation.getParts()));

  function publishState() {
    store.setState(state => selectLiveState(conversation.getParts(), state), true);
  }

  function update() {
    const { creditBalance, isCarMode } = preferences;
    conversation.updateInput();
    const parts = conversation.getParts();
    const { isListeningForResume } = parts;
    const { isHearingSpeech, usesMicrophone } = parts.input;
    const { phase } = parts.connection;

    audioFocus.update(phase, isListeningForResume);
    noticeSpeaker.update({
      ...parts.connection,
      isListeningForResume,
      creditBalance,
      isHearingSpeech,
      isEnabled: isCarMode && !audioFocus.isInCall(),
    });
    conversation.updatePlayback(noticeSpeaker.isSpeaking());
    publishState();

    const state = store.getState();
    const isPlaying = state.activity.name === 'speaking' && !state.isPlaybackBlocked;
    autoPause.update({
      isActive: phase.name === 'active',
      isBusy: isPlaying || isHearingSpeech,
      isCarMode,
    });
    const isNotified = audioFocus.isHeld() && usesMicrophone !== null;
    notifier.update(isNotified ? { state, creditBalance, usesMicrophone } : null);
  }

  loop.start();

  return {
    ...input.commands,
    huddleId,
    store,
    levelStore,
    load: () => connection.load(),
    start: huddle => connection.start(huddle),
    resume: () => connection.resume(),
    pause: () => connection.pause('user'),
    end: () => connection.end(),
    async close() {
      loop.stop();
      const closing = conversation.close();
      noticeSpeaker.stop();
      notifier.update(null);
      audioFocus.dispose();
      autoPause.dispose();
      publishState();
      await closing;
    },
    setPreferences(newPreferences) {
      preferences = newPreferences;
      onChange();
    },
    // After a failure `hasOlderTurns` stays true, and the list asks again.
    loadOlderTurns: () => transcript.loadOlderTurns().then(onChange, () => undefined),
    skipAdvisor: () => conversation.requestRound('skip'),
    continueRound: () => conversation.requestRound('continue'),
    unblockPlayback() {
      playback.unblock();
      onChange();
    },
    recordInteraction: () => autoPause.recordInteraction(),
  };
}
