import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PNG_BYTES, type FakeServices } from './fakeServices';
import { setUpTestServer } from './renderApp';
import { openLiveHuddle, pressButton } from './steps';

const LIMIT_MESSAGE = /^A huddle can have up to 10 attachments/;

const server = setUpTestServer();

async function attachNotes(services: FakeServices, fileCount: number) {
  services.filePicker.nextFiles = Array.from({ length: fileCount }, (_, index) =>
    services.files.createFile(`Note ${index + 1}.txt`, 'text/plain', 'We have 400 free users.')
  );
  await pressButton('Attach');
  await pressButton(/^Files/);
}

function preparePhoto(services: FakeServices) {
  services.filePicker.nextFiles = [services.files.createFile('Funnel.png', 'image/png', PNG_BYTES)];
}

test('acceptance check 9: an 11th attachment is refused with the limit message', async () => {
  const { services, listAttachments } = await openLiveHuddle(server);

  await attachNotes(services, 11);

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Cancel Note/ })).toBeNull());
  expect(await listAttachments()).toHaveLength(10);
});

test('an upload whose response is lost is stored once after a retry', async () => {
  const { services, listAttachments } = await openLiveHuddle(server);
  await server.setFaults([{ method: 'POST', path: '/attachments$', dropResponse: true, count: 1 }]);
  await attachNotes(services, 1);

  await pressButton('Retry Note 1.txt');

  await waitFor(() => expect(screen.queryByRole('button', { name: /^Cancel Note/ })).toBeNull());
  expect(screen.queryByRole('button', { name: 'Retry Note 1.txt' })).toBeNull();
  expect(await listAttachments()).toHaveLength(1);
});

test('denied photo access is explained, with a way to settings', async () => {
  const { services } = await openLiveHuddle(server);
  const openSettings = jest.spyOn(services.permissions, 'openSettings');
  services.filePicker.isAccessDenied = true;
  await pressButton('Attach');

  await pressButton(/^Photos/);
  await screen.findByText('Quintet can’t open your photos');
  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalled();
});

test('an image can be attached as a diagram', async () => {
  const { services } = await openLiveHuddle(server);
  preparePhoto(services);
  await pressButton('Attach');

  fireEvent.press(await screen.findByRole('switch', { name: /^Mark images as diagrams/ }));
  await pressButton(/^Camera/);

  expect(await screen.findByText('Diagram · 1 KB')).toBeOnTheScreen();
});

test('the viewer marks an image as a diagram', async () => {
  const { services, listAttachments } = await openLiveHuddle(server);
  preparePhoto(services);
  await pressButton('Attach');
  await pressButton(/^Photos/);
  await pressButton(/^Funnel.png/);

  fireEvent.press(await screen.findByRole('switch', { name: 'Mark as diagram' }));

  await waitFor(async () => expect(await listAttachments()).toMatchObject([{ kind: 'diagram' }]));
});

test('removing a file in the viewer returns to the huddle', async () => {
  const { services, listAttachments } = await openLiveHuddle(server);
  await attachNotes(services, 1);
  await pressButton(/^Note 1.txt/);
  await screen.findByText('We have 400 free users.');

  await pressButton('Remove');
  await pressButton('Remove attachment');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  expect(await listAttachments()).toEqual([]);
});

test('without a vision model the sheet says so before an image is picked', async () => {
  await server.setServices({ vision: false });
  await openLiveHuddle(server);

  await pressButton('Attach');

  expect(await screen.findByText('This panel can’t see images')).toBeOnTheScreen();
});
