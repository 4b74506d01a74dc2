import type { FileSharing } from '@quintet/mobile/src/services';
import { readFile } from './files';

// The browser reads the URL after the click returns, possibly after a "Save as" dialog.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export const sharing: FileSharing = {
  shareText: (fileName, mimeType, text) =>
    Promise.resolve(saveBlob(new Blob([text], { type: mimeType }), fileName)),
  shareFile: async file => saveBlob(await readFile(file), file.name),
};
