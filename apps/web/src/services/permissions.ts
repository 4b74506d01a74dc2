import type { Permissions } from '@quintet/mobile/src/services';

export const permissions: Permissions = {
  async requestMicrophone() {
    try {
      // Opening the microphone is the only way to ask. It also fails where there is none.
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      for (const track of stream.getTracks()) track.stop();
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  openSettings: null,
};
