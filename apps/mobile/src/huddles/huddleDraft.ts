import type { Goal } from '@quintet/contracts';
import type { KeyValueStorage } from '../services';

const DRAFT_KEY = 'huddles.draft';

export interface HuddleDraft {
  topic: string;
  goal?: Goal;
}

export async function loadHuddleDraft(storage: KeyValueStorage): Promise<HuddleDraft | null> {
  const json = await storage.getItem(DRAFT_KEY);
  return json === null ? null : (JSON.parse(json) as HuddleDraft);
}

export function saveHuddleDraft(storage: KeyValueStorage, draft: HuddleDraft): Promise<void> {
  return storage.setItem(DRAFT_KEY, JSON.stringify(draft));
}

export function removeHuddleDraft(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(DRAFT_KEY);
}
