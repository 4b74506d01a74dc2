import type { KeyValueStorage } from '../services';

const getStorageKey = (huddleId: string) => `composer.${huddleId}`;

export async function loadComposerText(
  storage: KeyValueStorage,
  huddleId: string
): Promise<string> {
  return (await storage.getItem(getStorageKey(huddleId))) ?? '';
}

/** An empty `text` removes the entry. */
export function saveComposerText(
  storage: KeyValueStorage,
  huddleId: string,
  text: string
): Promise<void> {
  const key = getStorageKey(huddleId);
  return text === '' ? storage.removeItem(key) : storage.setItem(key, text);
}
