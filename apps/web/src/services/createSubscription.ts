/** Runs `addListeners`, and returns a function that removes every listener added with `options`. */
export function createSubscription(
  addListeners: (options: { signal: AbortSignal }) => void
): () => void {
  const controller = new AbortController();
  addListeners({ signal: controller.signal });
  return () => controller.abort();
}
