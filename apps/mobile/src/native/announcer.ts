import Speech from '@mhpdev/react-native-speech';
import { i18n } from '../i18n';
import type { AudioSession, SpeechAnnouncer } from '../services';

// No event follows an utterance that a call or a missing speech engine cut off.
const UTTERANCE_TIMEOUT_MS = 20_000;

export function createAnnouncer(audioSession: AudioSession): SpeechAnnouncer {
  const pendingUtterances = new Set<() => void>();

  return {
    speak: text =>
      new Promise(resolve => {
        // The library's `ducking` and `silentMode` options would end a running recording on iOS.
        const utteranceId = Speech.speak(text, { language: i18n.language }).catch(() => finish());
        const subscriptions = [Speech.onFinish, Speech.onError].map(addListener =>
          addListener(async event => {
            if (event.id === (await utteranceId)) finish();
          })
        );
        // Deactivating the session would cut the notice off on iOS.
        const releaseSession = audioSession.subscribe(() => undefined);
        const timer = setTimeout(finish, UTTERANCE_TIMEOUT_MS);
        pendingUtterances.add(finish);

        function finish(): void {
          clearTimeout(timer);
          releaseSession();
          for (const subscription of subscriptions) subscription.remove();
          pendingUtterances.delete(finish);
          resolve();
        }
      }),
    stop() {
      for (const finishUtterance of pendingUtterances) finishUtterance();
      // It rejects only if there is no speech engine, and so nothing to stop.
      Speech.stop().catch(() => undefined);
    },
  };
}
