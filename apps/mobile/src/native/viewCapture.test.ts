import { captureRef } from 'react-native-view-shot';
import { disk } from '../../test/nativeLibraries/fileSystem';
import { viewCapture } from './viewCapture';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/nativeLibraries/fileSystem')
);
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
  ['iOS', '/tmp/shot.png'],
  ['Android', 'file:///tmp/shot.png'],
])("the capture that %s returns as %s becomes the app's PNG", async (_platform, uri) => {
  disk.set('/tmp/shot.png', 'png');
  jest.mocked(captureRef).mockResolvedValue(uri);

  expect(await viewCapture.capturePng({ current: null }, 'whiteboard.png')).toEqual({
    uri: expect.stringMatching(/^file:.*\/Caches\/files\/.*\.png$/),
    name: 'whiteboard.png',
    mimeType: 'image/png',
    sizeBytes: 3,
  });
});
