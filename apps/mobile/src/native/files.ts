import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import type { FileStorage, LocalFile } from '../services';
import { downloadToPath } from './downloadToPath';
import {
  CHUNK_DIRECTORY,
  convertPathToFileUrl,
  convertPathToUri,
  convertUriToPath,
  createPath,
  removePath,
  TEMPORARY_DIRECTORY,
} from './paths';

// iOS chooses an audio or image decoder by the file's extension.
const EXTENSIONS: Record<string, string> = {
  'audio/mp4': '.m4a',
  'audio/mpeg': '.mp3',
  'audio/wav': '.wav',
  'audio/x-wav': '.wav',
  'image/gif': '.gif',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
};

export async function describeFile(path: string, name: string, mimeType: string) {
  const { size } = await stat(path);
  return { uri: convertPathToUri(path), name, mimeType, sizeBytes: size } satisfies LocalFile;
}

/** Moves a file that a library wrote into the directory that `files.clear` empties. */
export async function adoptFile(uri: string, name: string, mimeType: string): Promise<LocalFile> {
  const path = await createPath(TEMPORARY_DIRECTORY, EXTENSIONS[mimeType]);
  await moveFile(convertUriToPath(uri), path);
  return describeFile(path, name, mimeType);
}

export const files: FileStorage = {
  async appendToForm(form, fieldName, file) {
    const path = convertUriToPath(file.uri);
    // A missing file would otherwise fail as a network error, and be retried for ever.
    await stat(path);
    // React Native's FormData streams the file that a part's `uri` names.
    const part = { uri: convertPathToFileUrl(path), name: file.name, type: file.mimeType };
    form.append(fieldName, part);
  },
  async download(source, name, signal) {
    const path = await createPath(TEMPORARY_DIRECTORY);
    try {
      const mimeType = await downloadToPath(source, path, signal);
      return await adoptFile(convertPathToUri(path), name, mimeType);
    } catch (error) {
      await removePath(path);
      throw error;
    }
  },
  remove: file => removePath(convertUriToPath(file.uri)),
  async clear() {
    await Promise.all([CHUNK_DIRECTORY, TEMPORARY_DIRECTORY].map(removePath));
  },
};
