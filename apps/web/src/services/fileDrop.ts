import type { FileDrop } from '@quintet/mobile/src/services';
import { createSubscription } from './createSubscription';
import { importFiles } from './importFiles';

function hasFiles(transfer: DataTransfer | null): transfer is DataTransfer {
  return transfer?.types.includes('Files') ?? false;
}

export const fileDrop: FileDrop = {
  subscribe: listener =>
    createSubscription(options => {
      // Every element that the pointer crosses sends its own dragenter and dragleave.
      let dragDepth = 0;

      const setDragDepth = (depth: number) => {
        dragDepth = Math.max(0, depth);
        listener.onDragChange(dragDepth > 0);
      };
      const receiveFiles = (transfer: DataTransfer) => {
        void importFiles(Array.from(transfer.files)).then(files => listener.onFiles(files));
      };
      const onDrag = (event: DragEvent) => {
        if (!hasFiles(event.dataTransfer)) return;
        event.preventDefault();
        if (event.type === 'dragenter') setDragDepth(dragDepth + 1);
        if (event.type === 'dragleave') setDragDepth(dragDepth - 1);
        if (event.type === 'drop') {
          setDragDepth(0);
          receiveFiles(event.dataTransfer);
        }
      };
      const onPaste = (event: ClipboardEvent) => {
        if (!hasFiles(event.clipboardData)) return;
        // Office programs copy formatted text together with a picture of it: the user means the text.
        const { types } = event.clipboardData;
        if (types.includes('text/html') && types.includes('text/plain')) return;
        event.preventDefault();
        receiveFiles(event.clipboardData);
      };

      for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
        window.addEventListener(type, onDrag, options);
      }
      window.addEventListener('paste', onPaste, options);
    }),
};
