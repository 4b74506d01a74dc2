import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { loadHuddleDraft, saveHuddleDraft, type HuddleDraft } from '../huddleDraft';

const EMPTY_DRAFT: HuddleDraft = { topic: '' };

/** Saves every edit. Without a `preset`, it starts from the draft that was last saved. */
export function useHuddleDraft(preset: HuddleDraft | null) {
  const { storage } = useServices();
  const [draft, setDraft] = useState(preset);

  useEffect(() => {
    void loadHuddleDraft(storage).then(savedDraft => setDraft(current => current ?? savedDraft));
  }, [storage]);

  function updateDraft(change: Partial<HuddleDraft>) {
    const nextDraft = { ...EMPTY_DRAFT, ...draft, ...change };
    setDraft(nextDraft);
    void saveHuddleDraft(storage, nextDraft);
  }

  return { draft: draft ?? EMPTY_DRAFT, updateDraft };
}
