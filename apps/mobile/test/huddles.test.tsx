import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { seedHuddle } from '../../../test/seedHuddle';
import { loadComposerText, saveComposerText } from '../src/live/composerStorage';
import { loadDrawing, saveDrawing } from '../src/whiteboard/drawingStorage';
import { createSignedInPhone, renderApp, setUpTestServer } from './renderApp';
import {
  enterTopic,
  findButton,
  listAttachments,
  listHuddles,
  openLiveHuddle,
  pressButton,
} from './steps';

const VERDICT_PATTERN = /you should|recommend|verdict|the best option|the answer is/i;

const server = setUpTestServer();

const findRow = () => screen.findByRole('button', { name: /^Pricing, Ended/ });

async function startWithoutCredits(topic: string) {
  const { services, token } = await createSignedInPhone(server);
  renderApp(services);
  await screen.findByText('No huddles yet. Bring a topic.');
  await pressButton('New Huddle');
  await screen.findByText(/You have 0 credits/);
  fireEvent.changeText(screen.getByLabelText('Topic'), topic);
  await pressButton('Start');
  return token;
}

async function renderWithEndedHuddle() {
  const phone = await createSignedInPhone(server);
  await server.buyCredits(phone.token);
  await seedHuddle(server, phone.token, { title: 'Pricing' });
  renderApp(phone.services);
  return phone;
}

test('acceptance check 2: Start without credits leads to Credits and creates no huddle', async () => {
  const token = await startWithoutCredits('Should we drop the free tier?');

  expect(await screen.findByText('Credits never expire')).toBeOnTheScreen();
  expect(await listHuddles(server, token)).toEqual([]);
});

test('acceptance check 4: a topic of 2 characters shows the field error', async () => {
  await startWithoutCredits('Hi');

  expect(await screen.findByText('At least 3 characters')).toBeOnTheScreen();
});

test('acceptance check 11: an ended huddle shows five perspectives and no verdict', async () => {
  await renderWithEndedHuddle();

  fireEvent.press(await findRow());

  const summaries = await screen.findAllByTestId('perspective-summary');
  expect(summaries).toHaveLength(5);
  for (const summary of summaries) {
    expect(summary).not.toHaveTextContent(VERDICT_PATTERN);
  }
});

test('a screen reader deletes a huddle through the row’s action', async () => {
  const { token } = await renderWithEndedHuddle();

  fireEvent(await findRow(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete');

  expect(await screen.findByText('No huddles yet. Bring a topic.')).toBeOnTheScreen();
  expect(await listHuddles(server, token)).toEqual([]);
});

test('pulling down reloads a list that failed', async () => {
  await server.setFaults([{ method: 'GET', path: '^/huddles$', status: 429 }]);
  await renderWithEndedHuddle();
  await screen.findByText('Your huddles didn’t load');
  await server.setFaults([]);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await findRow()).toBeOnTheScreen();
});

test('the export goes to the share sheet', async () => {
  const { services } = await renderWithEndedHuddle();
  fireEvent.press(await findRow());

  await pressButton('Export as Markdown');

  await waitFor(() => expect(services.sharing.sharedTexts).toHaveLength(1));
  expect(services.sharing.sharedTexts[0]).toEqual({
    fileName: 'Pricing.md',
    mimeType: 'text/markdown',
    text: expect.stringContaining('## Transcript\n\n### You\n\nPricing'),
  });
});

test('leaving the transcript stops a replay and releases its audio', async () => {
  const { services } = await renderWithEndedHuddle();
  services.player.clipDurationMs = 60_000;
  fireEvent.press(await findRow());
  fireEvent.press(await screen.findByRole('tab', { name: 'Transcript' }));
  fireEvent.press((await screen.findAllByRole('button', { name: /^Replay/ }))[0]!);
  await waitFor(() => expect(services.player.isPlaying).toBe(true));

  fireEvent.press(screen.getByRole('tab', { name: 'Perspectives' }));

  await waitFor(() => expect(services.player.openClipCount).toBe(0));
  expect(services.player.isPlaying).toBe(false);
});

test('a huddle whose upload ends in the background starts when the user returns', async () => {
  const { services, token } = await createSignedInPhone(server);
  await server.buyCredits(token);
  renderApp(services);
  await enterTopic();
  services.filePicker.nextFiles = [services.files.createFile('Notes.txt', 'text/plain', 'Churn')];
  await pressButton('Add an attachment');
  await pressButton(/^Files/);
  await findButton('Remove Notes.txt');

  await pressButton('Start');
  services.lifecycle.emit(false);
  await waitFor(async () => expect(await listAttachments(server, token)).toHaveLength(1));
  await findButton('Remove Notes.txt');

  expect(await listHuddles(server, token)).toMatchObject([{ status: 'paused' }]);
  services.lifecycle.emit(true);
  expect(await findButton('Pause')).toBeOnTheScreen();
});

test('a deletion on another device removes the drawing and the typed text', async () => {
  const { services, token } = await openLiveHuddle(server);
  const { id } = (await listHuddles(server, token))[0]!;
  await saveDrawing(services.storage, id, [{ ink: 'black', points: [[1, 1]] }]);
  await saveComposerText(services.storage, id, 'What about churn?');

  await server.request('DELETE', `/huddles/${id}`, { token });

  await waitFor(async () => expect(await loadDrawing(services.storage, id)).toEqual([]));
  expect(await loadComposerText(services.storage, id)).toBe('');
});
