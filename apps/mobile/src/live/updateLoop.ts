export interface UpdateLoop {
  /** Calls `update` synchronously. During an update, it causes one more after that update. */
  run(): void;
  start(): void;
  stop(): void;
}

export function createUpdateLoop(update: () => void): UpdateLoop {
  let isStarted = false;
  let isUpdating = false;
  let isDirty = false;

  return {
    run() {
      isDirty = true;
      if (isUpdating) return;
      isUpdating = true;
      try {
        while (isDirty && isStarted) {
          isDirty = false;
          update();
        }
      } finally {
        isUpdating = false;
      }
    },
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
    },
  };
}
