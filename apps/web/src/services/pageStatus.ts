import type { AppLifecycle, NetworkStatus } from '@quintet/mobile/src/services';
import { createSubscription } from './createSubscription';

export const lifecycle: AppLifecycle = {
  subscribe: listener =>
    createSubscription(options => {
      document.addEventListener('visibilitychange', () => listener(!document.hidden), options);
    }),
};

export const network: NetworkStatus = {
  subscribe: listener =>
    createSubscription(options => {
      listener(navigator.onLine);
      window.addEventListener('online', () => listener(true), options);
      window.addEventListener('offline', () => listener(false), options);
    }),
};
