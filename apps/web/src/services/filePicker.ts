import type { FilePicker, FileSource } from '@quintet/mobile/src/services';
import { importFiles } from './importFiles';

function showFileDialog(source: FileSource): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.multiple = true;
  input.accept = source === 'documents' ? '.pdf,.txt,.docx,image/*' : 'image/*';
  // Safari sends no event to an input that is outside the document.
  document.body.append(input);
  return new Promise(resolve => {
    const finishSelection = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    input.click();
  });
}

/** A phone's browser offers its camera in the dialog for photos. */
export const filePicker: FilePicker = {
  sources: ['photos', 'documents'],
  pickFiles: async source => importFiles(await showFileDialog(source)),
};
