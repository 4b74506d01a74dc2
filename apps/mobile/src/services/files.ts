import type { ComponentRef, RefObject } from 'react';
import type { View } from 'react-native';

/** Serializable, so that a queue can store it. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

/** The app's own files. A recorded chunk survives a restart until it is removed. */
export interface FileStorage {
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Resolves to a file whose `uri` an `Image` can show. */
  download(source: RemoteFile, name: string, signal?: AbortSignal): Promise<LocalFile>;
  /** Succeeds if the file is already gone. */
  remove(file: LocalFile): Promise<void>;
  clear(): Promise<void>;
}

export type FileSource = 'photos' | 'camera' | 'documents';

/** Keeps the small print of a photographed page legible, at about 1 MB a photo. */
export const IMAGE_COMPRESSION = { maxEdgePx: 2560, quality: 0.8 } as const;

export class FileAccessDeniedError extends Error {}

export interface FilePicker {
  readonly sources: readonly FileSource[];
  /**
   * Resolves to no files on cancel. Images are compressed, and an `Image` can show their `uri`.
   * Rejects with `FileAccessDeniedError` if the user denied access to `source`.
   */
  pickFiles(source: FileSource): Promise<LocalFile[]>;
}

export interface FileDropListener {
  onDragChange(isDragging: boolean): void;
  onFiles(files: LocalFile[]): void;
}

/** Files that the user drops or pastes. */
export interface FileDrop {
  subscribe(listener: FileDropListener): () => void;
}

/** The share sheet on a phone, a download in a browser. Cancelling is not an error. */
export interface FileSharing {
  shareText(fileName: string, mimeType: string, text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface ViewCapture {
  capturePng(view: RefObject<ComponentRef<typeof View> | null>, name: string): Promise<LocalFile>;
}
