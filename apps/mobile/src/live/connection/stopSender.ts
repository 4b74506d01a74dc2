import type { Huddle } from '@quintet/contracts';
import type { ApiClient } from '../../api/apiClient';
import { createTimer } from '../../common/timer';
import type { Services } from '../../services';
import { isRetryableError, sendStop, type Stop } from './pendingStops';

const RETRY_DELAY_MS = 3000;

export interface StopSender {
  /** Resolves to whether the first attempt succeeded. Further attempts follow until `dispose`. */
  send(stop: Stop): Promise<boolean>;
  dispose(): void;
}

interface StopSenderOptions {
  api: ApiClient;
  services: Pick<Services, 'clock' | 'storage'>;
  /** `huddle` is null if the server refused the request. */
  onAnswer: (huddle: Huddle | null) => void;
}

export function createStopSender({ api, services, onAnswer }: StopSenderOptions): StopSender {
  const retryTimer = createTimer(services.clock, () => void (latestStop && attempt(latestStop)));
  let latestStop: Stop | null = null;
  let isDisposed = false;

  async function attempt(stop: Stop): Promise<'accepted' | 'refused' | 'failed'> {
    try {
      onAnswer(await sendStop(api, services.storage, stop));
      return 'accepted';
    } catch (error) {
      if (!isRetryableError(error)) {
        onAnswer(null);
        return 'refused';
      }
      if (stop === latestStop && !isDisposed) retryTimer.start(RETRY_DELAY_MS);
      return 'failed';
    }
  }

  return {
    async send(stop) {
      latestStop = stop;
      retryTimer.cancel();
      const result = await attempt(stop);
      // A joined socket is the heartbeat. Without it the server stops charging by itself.
      if (result === 'failed' && api.socket.connected) api.socket.disconnect().connect();
      return result === 'accepted';
    },
    dispose() {
      isDisposed = true;
      retryTimer.cancel();
    },
  };
}
