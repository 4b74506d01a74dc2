import {
  answerDownloads,
  disk,
  downloadFile,
  mkdir,
  stopDownload,
} from '../../test/nativeLibraries/fileSystem';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/nativeLibraries/fileSystem')
);

const source = { url: 'https://quintet.invalid/file', headers: { Authorization: 'Bearer t' } };
const chunk = { uri: 'chunk:1.m4a', name: 'chunk.m4a', mimeType: 'audio/mp4', sizeBytes: 3 };
const CHUNK_PATH = '/container/Documents/chunks/1.m4a';

function hangDownload(onStart: (options: { resumable?: (event: never) => void }) => void) {
  downloadFile.mockImplementation(options => {
    queueMicrotask(() => onStart(options));
    return { jobId: 7, promise: new Promise(() => undefined) };
  });
}

test("a form gets the part that React Native's FormData streams", async () => {
  disk.set(CHUNK_PATH, 'aac');
  const form = { append: jest.fn() };

  await files.appendToForm(form as never, 'file', chunk);

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: `file://${CHUNK_PATH}`,
    name: 'chunk.m4a',
    type: 'audio/mp4',
  });
});

test('a missing file is not appended', async () => {
  await expect(files.appendToForm(new FormData(), 'file', chunk)).rejects.toThrow('ENOENT');
});

test('a download sends the headers and stays out of the URL cache', async () => {
  answerDownloads(200, 'image/png', 'png');

  await files.download(source, 'a.png');

  expect(downloadFile).toHaveBeenCalledWith(
    expect.objectContaining({ fromUrl: source.url, headers: source.headers, cacheable: false })
  );
});

test("a download's path comes from its type, not from its name", async () => {
  answerDownloads(200, 'image/png; charset=binary', 'png');

  expect(await files.download(source, '../sketch')).toEqual({
    uri: expect.stringMatching(/^file:\/\/\/container\/Caches\/files\/[\w-]+\.png$/),
    name: '../sketch',
    mimeType: 'image/png',
    sizeBytes: 3,
  });
});

test('an error status rejects and leaves no file', async () => {
  answerDownloads(404, 'application/json', '{}');

  await expect(files.download(source, 'a.png')).rejects.toThrow('status 404');
  expect(disk.size).toBe(0);
});

test('aborting stops the native download', async () => {
  const controller = new AbortController();
  hangDownload(() => controller.abort());

  await expect(files.download(source, 'a.png', controller.signal)).rejects.toThrow('aborted');
  expect(stopDownload).toHaveBeenCalledWith(7);
});

test('a download that iOS offers to resume rejects instead of hanging', async () => {
  hangDownload(options => options.resumable?.({ jobId: 7 } as never));

  await expect(files.download(source, 'a.png')).rejects.toThrow('interrupted');
});

test('removing a missing file succeeds', async () => {
  await expect(files.remove(chunk)).resolves.toBeUndefined();
});

test('clear removes chunks and downloads', async () => {
  answerDownloads(200, 'image/png', 'png');
  await files.download(source, 'a.png');
  await mkdir('/container/Documents/chunks');
  disk.set(CHUNK_PATH, 'aac');

  await files.clear();

  expect(disk.size).toBe(0);
});
