import axios from 'axios';
import {
  FileAccessDeniedError,
  type FilePicker,
  type FileSource,
  type FileStorage,
  type LocalFile,
  type RemoteFile,
} from '../../src/services';

export async function downloadBlob(source: RemoteFile, signal?: AbortSignal): Promise<Blob> {
  const { url, headers } = source;
  const response = await axios.get(url, { headers, signal, responseType: 'arraybuffer' });
  return new Blob([response.data], { type: String(response.headers['content-type']) });
}

/** Keeps files in memory. Uploads and downloads are real HTTP requests. */
export class FakeFileStorage implements FileStorage {
  private readonly blobs = new Map<string, Blob>();
  private nextFileIndex = 0;

  get fileCount(): number {
    return this.blobs.size;
  }

  createFile(name: string, mimeType: string, content: string | Uint8Array | Blob): LocalFile {
    const blob = new Blob([content as BlobPart], { type: mimeType });
    const uri = `memory://${this.nextFileIndex++}/${name}`;
    this.blobs.set(uri, blob);
    return { uri, name, mimeType, sizeBytes: blob.size };
  }

  async appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void> {
    const blob = this.blobs.get(file.uri);
    if (!blob) throw new Error(`file ${file.uri} does not exist`);
    form.append(fieldName, blob, file.name);
  }

  async download(source: RemoteFile, name: string, signal?: AbortSignal): Promise<LocalFile> {
    const blob = await downloadBlob(source, signal);
    return this.createFile(name, blob.type, blob);
  }

  async remove(file: LocalFile): Promise<void> {
    this.blobs.delete(file.uri);
  }

  async clear(): Promise<void> {
    this.blobs.clear();
  }
}

export class FakeFilePicker implements FilePicker {
  readonly sources: readonly FileSource[] = ['photos', 'camera', 'documents'];
  /** The result of the next `pickFiles`. Empty means that the user cancels. */
  nextFiles: LocalFile[] = [];
  isAccessDenied = false;

  async pickFiles(source: FileSource): Promise<LocalFile[]> {
    if (this.isAccessDenied) throw new FileAccessDeniedError(`access to ${source} is denied`);
    return this.nextFiles.splice(0);
  }
}
