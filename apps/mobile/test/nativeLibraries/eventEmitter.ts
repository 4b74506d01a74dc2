/** A Turbo Module's event: calling it adds a listener, and `emit` is the native side. */
export function createEventEmitter<Event>() {
  const listeners = new Set<(event: Event) => unknown>();
  const addListener = (listener: (event: Event) => unknown) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  };
  const emit = (event: Event) => Promise.all([...listeners].map(listener => listener(event)));
  return Object.assign(addListener, { emit });
}
