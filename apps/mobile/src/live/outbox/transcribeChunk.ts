import { getFailureCode, type FailureCode } from '../../api/apiError';
import type { LiveApi } from '../../api/live';
import type { FileStorage } from '../../services';
import type { DraftChunk } from './outboxState';

const UNREADABLE_CHUNK_CODES: readonly FailureCode[] = [
  'unsupported_audio',
  'invalid_request',
  'body_too_large',
];

/**
 * Resolves to the chunk's text, or to null while the server retries. A chunk that is missing or
 * unreadable has empty text, because it would otherwise block the chunks behind it for ever.
 */
export async function transcribeChunk(
  liveApi: LiveApi,
  files: FileStorage,
  chunk: Pick<DraftChunk, 'utteranceId' | 'chunkIndex' | 'file'>,
  signal: AbortSignal
): Promise<string | null> {
  const form = new FormData();
  form.append('utteranceId', chunk.utteranceId);
  form.append('chunkIndex', String(chunk.chunkIndex));
  try {
    await files.appendToForm(form, 'file', chunk.file);
  } catch {
    return '';
  }
  try {
    return await liveApi.transcribeChunk(form, signal);
  } catch (error) {
    if (UNREADABLE_CHUNK_CODES.includes(getFailureCode(error))) return '';
    throw error;
  }
}
