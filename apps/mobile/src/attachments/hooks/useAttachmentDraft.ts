import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAttachmentClient } from '../../api/attachments';
import { useServices } from '../../services/ServicesContext';
import { MAX_ATTACHMENT_COUNT } from '../fileTypes';
import { UploadQueue } from '../uploadQueue';
import type { Attach } from './useAttach';
import { useFileSelection } from './useFileSelection';

export interface AttachmentDraft extends Attach {
  fileCount: number;
  /** Resolves to false if a file failed or was cancelled. */
  uploadAll: (huddleId: string) => Promise<boolean>;
}

/** Holds the chosen files until their huddle exists. `uploads` includes the stored ones. */
export function useAttachmentDraft(): AttachmentDraft {
  const client = useAttachmentClient();
  const { files } = useServices();
  const [queue] = useState(() => new UploadQueue(client, files));
  const uploads = useStore(queue.store);
  const selection = useFileSelection(MAX_ATTACHMENT_COUNT - uploads.length, (file, kind) =>
    queue.add(file, kind)
  );

  useEffect(
    () => () => {
      for (const upload of queue.store.getState()) {
        if (upload.status === 'stored') queue.release(upload);
        else queue.remove(upload);
      }
    },
    [queue]
  );

  return {
    ...selection,
    uploads,
    fileCount: uploads.length,
    uploadAll: huddleId => queue.sendAll(huddleId),
    retry: upload => {
      queue.retry(upload.id);
      if (upload.huddleId) void queue.send(upload.huddleId);
    },
    remove: upload => {
      selection.dismissLimit();
      queue.remove(upload);
    },
  };
}
