import { limits, type Attachment } from '@quintet/contracts';
import { createFakeServices } from '../../test/fakeServices';
import { ApiError } from '../api/apiError';
import type { AttachmentClient, UploadRequest } from '../api/attachments';
import { UploadQueue, type Upload } from './uploadQueue';

function createQueue(...fileNames: string[]) {
  const { files } = createFakeServices({ serverUrl: '' });
  const client = {
    uploadAttachment: jest.fn(async (_request: UploadRequest) => ({}) as Attachment),
    deleteAttachment: jest.fn(async () => {}),
  } satisfies AttachmentClient;
  const queue = new UploadQueue(client, files);
  for (const name of fileNames) queue.add(files.createFile(name, 'text/plain', 'Text'));
  return {
    client,
    files,
    queue,
    getFirstUpload: () => queue.store.getState()[0] as Upload,
    listRequests: () => client.uploadAttachment.mock.calls.map(([request]) => request),
  };
}

test('a second attempt sends only the failed file, under the same id', async () => {
  const { client, queue, listRequests } = createQueue('a.txt', 'b.txt');
  client.uploadAttachment.mockRejectedValueOnce(new ApiError('network', 'dropped'));

  expect(await queue.sendAll('huddle')).toBe(false);
  expect(await queue.sendAll('huddle')).toBe(true);

  expect(listRequests().map(({ file }) => file.name)).toEqual(['a.txt', 'b.txt', 'a.txt']);
  expect(listRequests()[2]?.id).toBe(listRequests()[0]?.id);
});

test('a refused file is not sent again', async () => {
  const { client, queue } = createQueue('a.txt');
  client.uploadAttachment.mockRejectedValueOnce(new ApiError('damaged_file', 'damaged'));
  await queue.sendAll('huddle');

  expect(await queue.sendAll('huddle')).toBe(false);
  expect(client.uploadAttachment).toHaveBeenCalledTimes(1);
});

test('another huddle gets the file again, under a new id', async () => {
  const { queue, listRequests } = createQueue('a.txt');
  await queue.sendAll('first');

  await queue.sendAll('second');

  expect(listRequests().map(({ huddleId }) => huddleId)).toEqual(['first', 'second']);
  expect(listRequests()[1]?.id).not.toBe(listRequests()[0]?.id);
});

test('a file above the size limit fails without a request', async () => {
  const { client, files, queue, getFirstUpload } = createQueue();
  const photo = files.createFile('photo.jpg', 'image/jpeg', '');
  queue.add({ ...photo, sizeBytes: limits.ImageSize.maximum + 1 });

  await queue.sendAll('huddle');

  expect(getFirstUpload().failureCode).toBe('file_too_large');
  expect(client.uploadAttachment).not.toHaveBeenCalled();
});

test('cancelling aborts the request and deletes both copies', async () => {
  const { client, files, queue, getFirstUpload, listRequests } = createQueue('a.txt');
  const { id } = getFirstUpload();
  client.uploadAttachment.mockImplementationOnce(async () => {
    queue.remove(getFirstUpload());
    throw new Error('cancelled');
  });

  expect(await queue.sendAll('huddle')).toBe(false);

  expect(listRequests()[0]?.signal?.aborted).toBe(true);
  expect(client.deleteAttachment).toHaveBeenCalledWith({ id, huddleId: 'huddle' });
  expect(files.fileCount).toBe(0);
});
