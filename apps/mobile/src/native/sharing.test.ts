import Share from 'react-native-share';
import { disk } from '../../test/nativeLibraries/fileSystem';
import { sharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../test/nativeLibraries/fileSystem')
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const SHARE_DIRECTORY = '/container/Caches/files/share';

test('text is shared as a named file, and cancelling is no error', async () => {
  await sharing.shareText('My plan.md', 'text/markdown', '# Plan');

  expect(disk.get(`${SHARE_DIRECTORY}/My plan.md`)).toBe('# Plan');
  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${SHARE_DIRECTORY}/My%20plan.md`,
    type: 'text/markdown',
    failOnCancel: false,
  });
});

test('a file is shared as a copy under its own name', async () => {
  disk.set('/cache/1', 'pdf');

  await sharing.shareFile({
    uri: 'file:///cache/1',
    name: 'Deck.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 3,
  });

  expect([...disk.keys()]).toEqual(['/cache/1', `${SHARE_DIRECTORY}/Deck.pdf`]);
});

test('a name cannot leave the directory', async () => {
  await sharing.shareText('../a/b.md', 'text/markdown', '');

  expect([...disk.keys()]).toEqual([`${SHARE_DIRECTORY}/_._a_b.md`]);
});

test('a long name is shortened and keeps its extension', async () => {
  await sharing.shareText(`${'🎯'.repeat(120)}.md`, 'text/markdown', '');

  expect([...disk.keys()]).toEqual([`${SHARE_DIRECTORY}/${'🎯'.repeat(57)}.md`]);
});
