import { i18n } from '../i18n';
import type { SpeechAnnouncer } from '../services';
import type { OutputLog } from '../voice/outputLog';
import { deriveNotices, INITIAL_NOTICE_STATE, type Notice, type NoticeFacts } from './notices';

export interface NoticeConditions extends NoticeFacts {
  isEnabled: boolean;
  /** A notice waits for a pause, because a chunk with both voices could not be separated. */
  isHearingSpeech: boolean;
}

export interface NoticeSpeaker {
  isSpeaking(): boolean;
  update(conditions: NoticeConditions): void;
  stop(): void;
}

/** Speaks Car Audio's notices with the device's own voice, which needs no network. */
export function createNoticeSpeaker(
  announcer: SpeechAnnouncer,
  outputLog: OutputLog,
  onChange: () => void
): NoticeSpeaker {
  let state = INITIAL_NOTICE_STATE;
  let queue: Notice[] = [];
  let isSpeaking = false;

  async function speak(notice: Notice) {
    const text = i18n.t(`notices.spoken.${notice}`);
    const endOutput = outputLog.begin(text);
    isSpeaking = true;
    await announcer.speak(text);
    isSpeaking = false;
    endOutput();
    onChange();
  }

  function stop() {
    queue = [];
    if (isSpeaking) announcer.stop();
  }

  return {
    isSpeaking: () => isSpeaking,
    update(conditions) {
      const result = deriveNotices(state, conditions);
      state = result.state;
      if (!conditions.isEnabled) return stop();
      // A newer notice makes the unspoken ones obsolete.
      if (result.notices.length > 0) queue = result.notices;
      const notice = isSpeaking || conditions.isHearingSpeech ? undefined : queue.shift();
      if (notice) void speak(notice);
    },
    stop,
  };
}
