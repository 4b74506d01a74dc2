import type { Huddle } from '@quintet/contracts';
import { useCallback, useState } from 'react';

export interface HuddleDialog {
  huddle: Huddle;
  name: 'options' | 'rename' | 'delete';
}

export type OpenHuddleDialog = (huddle: Huddle, name: HuddleDialog['name']) => void;

/** The state of `HuddleDialogs`. `openDialog` keeps its identity, for memoized rows. */
export function useHuddleDialog() {
  const [dialog, setDialog] = useState<HuddleDialog | null>(null);
  const openDialog = useCallback<OpenHuddleDialog>(
    (huddle, name) => setDialog({ huddle, name }),
    []
  );
  return { dialog, setDialog, openDialog };
}
