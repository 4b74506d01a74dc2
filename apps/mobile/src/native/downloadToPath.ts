import { downloadFile, stopDownload, type DownloadResultT } from '@dr.pogodin/react-native-fs';
import type { RemoteFile } from '../services';

function runDownload(source: RemoteFile, path: string, signal?: AbortSignal) {
  return new Promise<DownloadResultT>((resolve, reject) => {
    const abortError = new Error(`GET ${source.url} was aborted`);
    if (signal?.aborted) return reject(abortError);

    const { jobId, promise } = downloadFile({
      fromUrl: source.url,
      toFile: path,
      headers: source.headers,
      // The system's URL cache would keep the content after a sign-out.
      cacheable: false,
      // iOS never settles `promise` for a broken download that it could resume.
      resumable: () => reject(new Error(`GET ${source.url} was interrupted`)),
    });
    const abortDownload = () => {
      stopDownload(jobId);
      reject(abortError);
    };
    signal?.addEventListener('abort', abortDownload);
    void promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', abortDownload));
  });
}

/** Streams `source` to `path`, and resolves to its MIME type. */
export async function downloadToPath(
  source: RemoteFile,
  path: string,
  signal?: AbortSignal
): Promise<string> {
  const { statusCode, headers = {} } = await runDownload(source, path, signal);
  if (statusCode !== 200) throw new Error(`GET ${source.url} returned status ${statusCode}`);
  const contentType = Object.entries(headers).find(([name]) => /^content-type$/i.test(name))?.[1];
  return contentType?.split(';')[0] ?? 'application/octet-stream';
}
