import type { FileStorage, LocalFile, RemoteFile } from '@quintet/mobile/src/services';
import { clear, createStore, del, get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';

const durableFiles = createStore('quintet-files', 'files');
const temporaryFiles = new Map<string, Blob>();

function describeFile(uri: string, name: string, blob: Blob): LocalFile {
  return { uri, name, mimeType: blob.type || 'application/octet-stream', sizeBytes: blob.size };
}

/** The file lasts until it is removed or the page closes. An `Image` can show its `uri`. */
export function saveTemporaryFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  temporaryFiles.set(uri, blob);
  return describeFile(uri, name, blob);
}

/** The file survives a reload. */
export async function saveDurableFile(blob: Blob, name: string): Promise<LocalFile> {
  const uri = `indexeddb:${createUuid()}`;
  // Safari's private mode stores an ArrayBuffer but refuses a Blob.
  await set(uri, await blob.arrayBuffer(), durableFiles);
  return describeFile(uri, name, blob);
}

export async function readFile(file: LocalFile): Promise<Blob> {
  const content = temporaryFiles.get(file.uri) ?? (await get<ArrayBuffer>(file.uri, durableFiles));
  if (!content) throw new Error(`file ${file.uri} does not exist`);
  return new Blob([content], { type: file.mimeType });
}

export async function fetchBlob(source: RemoteFile, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(source.url, { headers: source.headers, signal });
  if (!response.ok) throw new Error(`GET ${source.url} returned status ${response.status}`);
  return response.blob();
}

export const files: FileStorage = {
  async appendToForm(form, fieldName, file) {
    form.append(fieldName, await readFile(file), file.name);
  },
  download: async (source, name, signal) =>
    saveTemporaryFile(await fetchBlob(source, signal), name),
  async remove({ uri }) {
    if (temporaryFiles.delete(uri)) URL.revokeObjectURL(uri);
    else await del(uri, durableFiles);
  },
  async clear() {
    for (const uri of temporaryFiles.keys()) URL.revokeObjectURL(uri);
    temporaryFiles.clear();
    await clear(durableFiles);
  },
};
