import type { KeepAwake } from '@quintet/mobile/src/services';

async function requestWakeLock(): Promise<WakeLockSentinel | null> {
  try {
    return await navigator.wakeLock.request('screen');
  } catch {
    // A hidden tab, a power-saving mode or an insecure origin refuses. The huddle works without it.
    return null;
  }
}

export function createKeepAwake(): KeepAwake {
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;

  // The browser releases the lock whenever the tab is hidden.
  document.addEventListener('visibilitychange', () => {
    if (wakeLock && !document.hidden) wakeLock = requestWakeLock();
  });

  return {
    activate() {
      wakeLock ??= requestWakeLock();
    },
    deactivate() {
      void wakeLock?.then(sentinel => sentinel?.release());
      wakeLock = null;
    },
  };
}
