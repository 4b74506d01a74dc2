import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

/** Recordings that wait for their upload. The system never purges this directory. */
export const CHUNK_DIRECTORY = `${DocumentDirectoryPath}/chunks`;
/** Downloads, picked files and exports. */
export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/files`;

// iOS moves the app's container at each update, so a queued chunk's URI holds no absolute path.
const CHUNK_SCHEME = 'chunk:';
const FILE_SCHEME = 'file://';

/** Resolves to an unused path in `directory`, which it creates. */
export async function createPath(directory: string, extension = ''): Promise<string> {
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return `${directory}/${createUuid()}${extension}`;
}

export function convertPathToUri(path: string): string {
  return path.startsWith(`${CHUNK_DIRECTORY}/`)
    ? path.replace(`${CHUNK_DIRECTORY}/`, CHUNK_SCHEME)
    : convertPathToFileUrl(path);
}

export function convertPathToFileUrl(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  return uri.startsWith(CHUNK_SCHEME)
    ? uri.replace(CHUNK_SCHEME, `${CHUNK_DIRECTORY}/`)
    : decodeURIComponent(uri.replace(FILE_SCHEME, ''));
}

/** Removes a file or a directory. Succeeds if it is already gone. */
export async function removePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) throw error;
  }
}
