import { useStore } from 'zustand';
import { useApi } from '../../api/ApiContext';
import type { ApiClient } from '../../api/apiClient';
import { useAttachmentClient, useAttachments } from '../../api/attachments';
import { useServices } from '../../services/ServicesContext';
import { MAX_ATTACHMENT_COUNT } from '../fileTypes';
import { UploadQueue, type Upload } from '../uploadQueue';
import { useFileSelection, type FileSelection } from './useFileSelection';

export interface Attach extends FileSelection {
  /** The files that are not stored yet. */
  uploads: Upload[];
  retry: (upload: Upload) => void;
  remove: (upload: Upload) => void;
}

/** A queue outlives its screen, so that leaving loses no file. It ends with the user's sign-in. */
const queuesByApi = new WeakMap<ApiClient, Map<string, UploadQueue>>();

function useHuddleQueue(huddleId: string): UploadQueue {
  const api = useApi();
  const client = useAttachmentClient();
  const { files } = useServices();
  const queues = queuesByApi.get(api) ?? new Map<string, UploadQueue>();
  const queue = queues.get(huddleId) ?? new UploadQueue(client, files);
  queuesByApi.set(api, queues.set(huddleId, queue));
  return queue;
}

/** Uploads each chosen file to a huddle at once. */
export function useAttach(huddleId: string): Attach {
  const queue = useHuddleQueue(huddleId);
  const uploads = useStore(queue.store).filter(({ status }) => status !== 'stored');
  const storedCount = useAttachments(huddleId).data?.length ?? 0;
  const pendingCount = uploads.filter(({ status }) => status !== 'failed').length;

  const sendFiles = async () => {
    await queue.send(huddleId);
    for (const upload of queue.store.getState()) {
      if (upload.status === 'stored') queue.release(upload);
    }
  };
  const remainingCount = MAX_ATTACHMENT_COUNT - storedCount - pendingCount;
  const selection = useFileSelection(remainingCount, (file, kind) => {
    queue.add(file, kind);
    void sendFiles();
  });

  return {
    ...selection,
    uploads,
    retry: upload => {
      queue.retry(upload.id);
      void sendFiles();
    },
    remove: upload => queue.remove(upload),
  };
}
