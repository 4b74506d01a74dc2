import type { AttachmentKind } from '@quintet/contracts';
import { useState } from 'react';
import type { LocalFile } from '../../services';
import { useServices } from '../../services/ServicesContext';
import { getFileType } from '../fileTypes';

/** The state that the attach sheet shares with the list of chosen files. */
export interface FileSelection {
  isSheetOpen: boolean;
  open: () => void;
  close: () => void;
  isFull: boolean;
  /** The last selection held more files than the huddle has room for. */
  isLimitExceeded: boolean;
  dismissLimit: () => void;
  addFiles: (files: LocalFile[], imageKind?: AttachmentKind) => void;
}

export function useFileSelection(
  remainingCount: number,
  onFile: (file: LocalFile, kind?: AttachmentKind) => void
): FileSelection {
  const { files: fileStorage } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isLimitExceeded, setIsLimitExceeded] = useState(false);

  return {
    isSheetOpen,
    open: () => {
      setIsLimitExceeded(false);
      setIsSheetOpen(true);
    },
    close: () => setIsSheetOpen(false),
    isFull: remainingCount <= 0,
    isLimitExceeded,
    dismissLimit: () => setIsLimitExceeded(false),
    addFiles: (files, imageKind) => {
      setIsSheetOpen(false);
      setIsLimitExceeded(files.length > remainingCount);
      files.forEach((file, index) => {
        if (index >= remainingCount) void fileStorage.remove(file);
        else onFile(file, getFileType(file) === 'image' ? imageKind : undefined);
      });
    },
  };
}
