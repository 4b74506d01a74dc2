import type { EventSubscription } from 'react-native';
import type { AudioSession, AudioSessionEvent } from '../services';
import NativeAudioSession from './specs/NativeAudioSession';

export interface PhoneAudioSession extends AudioSession {
  /** Call before each sound or recording: another app may have taken the output since the last. */
  activate(): void;
  reportEvent(event: AudioSessionEvent): void;
}

/** The session stays active from the first sound until its last subscriber leaves. */
export function createAudioSession(): PhoneAudioSession {
  const listeners = new Set<(event: AudioSessionEvent) => void>();
  let nativeSubscription: EventSubscription | null = null;

  function reportEvent(event: AudioSessionEvent): void {
    for (const listener of listeners) listener(event);
  }

  function deactivateIfUnused(): void {
    if (listeners.size > 0 || !nativeSubscription) return;
    nativeSubscription.remove();
    nativeSubscription = null;
    NativeAudioSession.deactivate();
  }

  return {
    reportEvent,
    activate() {
      if (nativeSubscription) NativeAudioSession.activate();
    },
    subscribe(listener) {
      listeners.add(listener);
      nativeSubscription ??= NativeAudioSession.onSessionEvent(event =>
        reportEvent(event as AudioSessionEvent)
      );
      return () => {
        listeners.delete(listener);
        // A pause and its spoken notice come in one tick, and the notice needs the session.
        void Promise.resolve().then(deactivateIfUnused);
      };
    },
  };
}
