// An in-memory @dr.pogodin/react-native-fs. Like the real one, it rejects a missing path.
import type { DownloadFileOptionsT, DownloadResultT } from '@dr.pogodin/react-native-fs';

export const CachesDirectoryPath = '/container/Caches';
export const DocumentDirectoryPath = '/container/Documents';

/** File contents by path. */
export const disk = new Map<string, string>();
const directories = new Set<string>();

beforeEach(() => {
  disk.clear();
  directories.clear();
});

function readContent(path: string): string {
  const content = disk.get(path);
  if (content === undefined) throw new Error(`ENOENT: ${path}`);
  return content;
}

export async function writeFile(path: string, content: string) {
  if (!directories.has(path.replace(/\/[^/]*$/, ''))) throw new Error(`ENOENT: ${path}`);
  disk.set(path, content);
}

export const mkdir = async (path: string) => void directories.add(path);
export const exists = async (path: string) => disk.has(path) || directories.has(path);
export const stat = async (path: string) => ({ size: readContent(path).length });
export const copyFile = async (from: string, to: string) => writeFile(to, readContent(from));

export async function moveFile(from: string, to: string) {
  await copyFile(from, to);
  disk.delete(from);
}

export async function unlink(path: string) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  directories.delete(path);
  for (const filePath of disk.keys()) {
    if (filePath === path || filePath.startsWith(`${path}/`)) disk.delete(filePath);
  }
}

export const stopDownload = jest.fn();
export const downloadFile = jest.fn<
  { jobId: number; promise: Promise<DownloadResultT> },
  [DownloadFileOptionsT]
>();

export function answerDownloads(statusCode: number, contentType: string, body: string): void {
  const headers = { 'Content-Type': contentType };
  downloadFile.mockImplementation(({ toFile }) => ({
    jobId: 1,
    promise: writeFile(toFile, body).then(() => ({
      jobId: 1,
      statusCode,
      headers,
      bytesWritten: body.length,
    })),
  }));
}
