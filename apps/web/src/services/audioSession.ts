import type { AudioSession } from '@quintet/mobile/src/services';
import { createSubscription } from './createSubscription';

async function countAudioOutputs(): Promise<number> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(device => device.kind === 'audiooutput').length;
}

/** A browser reports no calls: the recorder's levels stop instead. */
export const audioSession: AudioSession = {
  subscribe: listener =>
    createSubscription(options => {
      if (!isSecureContext) return;
      let outputCount = 0;
      const compareOutputs = async () => {
        const nextCount = await countAudioOutputs();
        if (nextCount < outputCount && !options.signal.aborted) listener('routeLost');
        outputCount = nextCount;
      };
      void compareOutputs();
      navigator.mediaDevices.addEventListener('devicechange', () => void compareOutputs(), options);
    }),
};
