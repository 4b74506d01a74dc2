import type { Huddle } from '@quintet/contracts';
import type { ApiClient } from '../api/apiClient';
import { saveComposerText } from '../live/composerStorage';
import { removeOutbox } from '../live/outbox/outbox';
import type { Services } from '../services';
import { removeDrawing } from '../whiteboard/drawingStorage';

/** Removes the unsent words, recordings and drawing of each huddle that any device deletes. */
export function watchDeletedHuddles(
  { socket }: ApiClient,
  services: Pick<Services, 'files' | 'storage'>
): () => void {
  function handleStatus({ id, deletedAt }: Huddle) {
    if (!deletedAt) return;
    void Promise.allSettled([
      removeOutbox(services, id),
      saveComposerText(services.storage, id, ''),
      removeDrawing(services.storage, id),
    ]);
  }

  socket.on('status', handleStatus);
  return () => {
    socket.off('status', handleStatus);
  };
}
