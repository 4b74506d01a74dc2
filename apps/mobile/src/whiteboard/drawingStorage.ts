import type { KeyValueStorage } from '../services';
import type { Stroke } from './drawing';

function getStorageKey(huddleId: string): string {
  return `whiteboard/${huddleId}`;
}

export async function loadDrawing(storage: KeyValueStorage, huddleId: string): Promise<Stroke[]> {
  return JSON.parse((await storage.getItem(getStorageKey(huddleId))) ?? '[]') as Stroke[];
}

export function saveDrawing(
  storage: KeyValueStorage,
  huddleId: string,
  strokes: readonly Stroke[]
): Promise<void> {
  return storage.setItem(getStorageKey(huddleId), JSON.stringify(strokes));
}

export function removeDrawing(storage: KeyValueStorage, huddleId: string): Promise<void> {
  return storage.removeItem(getStorageKey(huddleId));
}
