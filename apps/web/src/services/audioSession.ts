import type { AudioSession, AudioSessionEvent } from '@quintet/mobile/src/services';

export interface BrowserAudioSession extends AudioSession {
  reportEvent(event: AudioSessionEvent): void;
}

/** A browser reports no calls. The microphone reports when it is muted or disconnected. */
export function createAudioSession(): BrowserAudioSession {
  const listeners = new Set<(event: AudioSessionEvent) => void>();
  let outputCount = 0;

  function reportEvent(event: AudioSessionEvent): void {
    for (const listener of listeners) listener(event);
  }

  async function compareOutputs(): Promise<void> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const nextCount = devices.filter(device => device.kind === 'audiooutput').length;
    if (nextCount < outputCount) reportEvent('routeLost');
    outputCount = nextCount;
  }

  return {
    reportEvent,
    subscribe(listener) {
      listeners.add(listener);
      // An insecure origin has no mediaDevices.
      if (isSecureContext) {
        navigator.mediaDevices.ondevicechange = compareOutputs;
        void compareOutputs();
      }
      return () => void listeners.delete(listener);
    },
  };
}
