import { copyFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../services';
import { convertPathToFileUrl, convertUriToPath, removePath, TEMPORARY_DIRECTORY } from './paths';

const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/share`;
// A file name has at most 255 bytes, and a character at most 4.
const MAX_NAME_LENGTH = 60;

/** The receiver sees this name. Its end is kept, because the extension decides the type. */
function sanitizeFileName(fileName: string): string {
  const characters = Array.from(fileName.replace(/[/\\:%#?]|^\./g, '_'));
  if (characters.length > MAX_NAME_LENGTH) {
    characters.splice(MAX_NAME_LENGTH - 10, characters.length - MAX_NAME_LENGTH);
  }
  return characters.join('');
}

async function shareNewFile(
  fileName: string,
  mimeType: string,
  writeContent: (path: string) => Promise<void>
): Promise<void> {
  // Android's receiver reads the file after the sheet closes, so the next share removes it.
  await removePath(SHARE_DIRECTORY);
  await mkdir(SHARE_DIRECTORY);
  const path = `${SHARE_DIRECTORY}/${sanitizeFileName(fileName)}`;
  await writeContent(path);
  await Share.open({ url: convertPathToFileUrl(path), type: mimeType, failOnCancel: false });
}

export const sharing: FileSharing = {
  shareText: (fileName, mimeType, text) =>
    shareNewFile(fileName, mimeType, path => writeFile(path, text, 'utf8')),
  shareFile: file =>
    shareNewFile(file.name, file.mimeType, path => copyFile(convertUriToPath(file.uri), path)),
};
