import type { AttachmentKind } from '@quintet/contracts';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { getFailureCode, type FailureCode } from '../api/apiError';
import type { AttachmentClient } from '../api/attachments';
import type { FileStorage, LocalFile } from '../services';
import { isTooLarge } from './fileTypes';

export interface Upload {
  /** Also the attachment's id, so that a retry stores the file once. */
  id: string;
  file: LocalFile;
  kind?: AttachmentKind;
  status: 'waiting' | 'uploading' | 'stored' | 'failed';
  /** From 0 to 1. */
  progress: number;
  failureCode?: FailureCode;
  /** The huddle that the file was last sent to. */
  huddleId?: string;
}

/** Failures that are about the file itself, which no retry can fix. */
const REFUSAL_CODES: readonly (FailureCode | undefined)[] = [
  'body_too_large',
  'damaged_file',
  'empty_file',
  'file_too_complex',
  'file_too_large',
  'password_required',
  'unsupported_encoding',
  'unsupported_file_type',
];

export function isRefused(upload: Upload): boolean {
  return REFUSAL_CODES.includes(upload.failureCode);
}

const WAITING = { status: 'waiting', progress: 0, failureCode: undefined } as const;

/** Sends files one at a time, so that they keep their order and leave bandwidth for speech. */
export class UploadQueue {
  readonly store = createStore<Upload[]>(() => []);
  private running = Promise.resolve();
  private request: { uploadId: string; controller: AbortController } | null = null;

  constructor(
    private readonly client: AttachmentClient,
    private readonly files: FileStorage
  ) {}

  add(file: LocalFile, kind?: AttachmentKind) {
    const upload: Upload = { id: createUuid(), file, kind, ...WAITING };
    this.store.setState(uploads => [...uploads, upload], true);
    if (isTooLarge(file))
      this.update(upload.id, { status: 'failed', failureCode: 'file_too_large' });
  }

  retry(uploadId: string) {
    this.update(uploadId, WAITING);
  }

  /** Cancels the upload, and deletes whatever the server has stored of it. */
  remove(upload: Upload) {
    if (this.request?.uploadId === upload.id) this.request.controller.abort();
    this.release(upload);
    const { id, huddleId } = upload;
    if (huddleId && !isRefused(upload)) {
      // It is usually not found. One that survives shows in the huddle, where it can be removed.
      this.client.deleteAttachment({ id, huddleId }).catch(() => {});
    }
  }

  /** Takes the upload out of the queue and deletes the local copy. */
  release(upload: Upload) {
    this.store.setState(uploads => uploads.filter(({ id }) => id !== upload.id), true);
    void this.files.remove(upload.file);
  }

  /** Sends the waiting files, and resolves when none is left. */
  send(huddleId: string): Promise<void> {
    this.running = this.running.then(async () => {
      for (let next = this.findWaiting(); next; next = this.findWaiting()) {
        await this.sendUpload(next, huddleId);
      }
    });
    return this.running;
  }

  /** Resolves to true if `huddleId` holds every file that was in the queue. */
  async sendAll(huddleId: string): Promise<boolean> {
    const uploads = this.store.getState();
    for (const upload of uploads.filter(candidate => !isRefused(candidate))) {
      // An attachment's id belongs to one huddle.
      if (upload.huddleId && upload.huddleId !== huddleId)
        this.update(upload.id, { ...WAITING, id: createUuid(), huddleId: undefined });
      else if (upload.status === 'failed') this.retry(upload.id);
    }
    await this.send(huddleId);
    const results = this.store.getState();
    return results.length >= uploads.length && results.every(({ status }) => status === 'stored');
  }

  private findWaiting(): Upload | undefined {
    return this.store.getState().find(({ status }) => status === 'waiting');
  }

  private async sendUpload({ id, file, kind }: Upload, huddleId: string) {
    const controller = new AbortController();
    this.request = { uploadId: id, controller };
    this.update(id, { status: 'uploading', huddleId });
    try {
      await this.client.uploadAttachment({
        huddleId,
        id,
        file,
        kind,
        signal: controller.signal,
        onProgress: progress => this.update(id, { progress }),
      });
      this.update(id, { status: 'stored' });
    } catch (error) {
      this.update(id, { status: 'failed', failureCode: getFailureCode(error) });
    }
    this.request = null;
  }

  private update(uploadId: string, change: Partial<Upload>) {
    this.store.setState(
      uploads =>
        uploads.map(upload => (upload.id === uploadId ? { ...upload, ...change } : upload)),
      true
    );
  }
}
