import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { disk } from '../../test/nativeLibraries/fileSystem';
import { FileAccessDeniedError, type FileSource } from '../services';
import { filePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/nativeLibraries/fileSystem')
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));

const DOCUMENT = { uri: 'content://documents/1', name: 'My deck.pdf', type: 'application/pdf' };

async function pickFiles(source: FileSource) {
  const [pickedFiles] = await Promise.all([filePicker.pickFiles(source), jest.runAllTimersAsync()]);
  return pickedFiles;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => jest.useRealTimers());

test('on iOS the result waits until the picker is gone', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });
  const onPicked = jest.fn();
  void filePicker.pickFiles('photos').then(onPicked);

  await jest.advanceTimersByTimeAsync(499);
  expect(onPicked).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onPicked).toHaveBeenCalled();
});

test('photos are scaled and converted from HEIC', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await pickFiles('photos');

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({
      maxWidth: 2560,
      maxHeight: 2560,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    })
  );
});

test("a photo moves into the app's files with a standard type", async () => {
  disk.set('/tmp/photo 1.jpg', 'jpeg');
  const assets = [{ uri: 'file:///tmp/photo%201.jpg', type: 'image/jpg' }];
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });

  expect(await pickFiles('photos')).toEqual([
    {
      uri: expect.stringContaining('/Caches/files/'),
      name: 'image-1.jpeg',
      mimeType: 'image/jpeg',
      sizeBytes: 4,
    },
  ]);
});

test('cancelling the photo picker yields no files', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await pickFiles('photos')).toEqual([]);
});

test("the photo picker's permission error is a denial", async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

  await expect(pickFiles('photos')).rejects.toBeInstanceOf(FileAccessDeniedError);
});

test('a blocked camera on iOS is a denial', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  await expect(pickFiles('camera')).rejects.toBeInstanceOf(FileAccessDeniedError);
});

test("Android's camera opens without a permission", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  await pickFiles('camera');

  expect(launchCamera).toHaveBeenCalled();
  expect(request).not.toHaveBeenCalled();
});

test('a document is copied and keeps its name', async () => {
  disk.set('/cache/document', 'pdf');
  jest.mocked(pick).mockResolvedValue([DOCUMENT] as never);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([
      { status: 'success', sourceUri: DOCUMENT.uri, localUri: 'file:///cache/document' },
    ]);

  expect(await pickFiles('documents')).toMatchObject([
    { name: 'My deck.pdf', mimeType: 'application/pdf', sizeBytes: 3 },
  ]);
});

test('a document that cannot be copied rejects with the cause', async () => {
  jest.mocked(pick).mockResolvedValue([DOCUMENT] as never);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri: DOCUMENT.uri, copyError: 'offline' }]);

  await expect(pickFiles('documents')).rejects.toThrow('offline');
});

test('cancelling the document picker yields no files', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFiles('documents')).toEqual([]);
});
