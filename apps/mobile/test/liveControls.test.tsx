import type { Huddle } from '@quintet/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { createSignedInPhone, renderApp, setUpTestServer } from './renderApp';
import { findButton, pressButton } from './steps';

const TOPIC = 'Should we drop the free tier?';

const server = setUpTestServer();

async function openHuddle() {
  const { services, token } = await createSignedInPhone(server);
  const haptics = { tick: jest.fn() };
  await server.buyCredits(token);
  const body = { id: randomUUID(), clientId: 'other', topic: TOPIC, initialStatus: 'paused' };
  await server.request('POST', '/huddles', { token, body });
  const { unmount } = renderApp(Object.assign(services, { haptics }));
  fireEvent.press(await findButton(`Resume ${TOPIC}`));
  await findButton('Talk');
  const getHuddle = () => server.request<Huddle>('GET', `/huddles/${body.id}`, { token });
  return { getHuddle, haptics, services, unmount };
}

test('pressing the talk button gives a haptic tick', async () => {
  const { haptics } = await openHuddle();

  fireEvent(await findButton('Talk'), 'pressIn');

  expect(haptics.tick).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Release to send')).toBeOnTheScreen();
});

test('switching to typing closes a microphone that a tap left open', async () => {
  const { services } = await openHuddle();
  fireEvent.press(await findButton('Talk'));
  await waitFor(() => expect(services.recorder.isRecording).toBe(true));

  fireEvent.press(await findButton('Type'));

  await waitFor(() => expect(services.recorder.isRecording).toBe(false));
});

test('a message over the length limit stays in the field, with the reason', async () => {
  await openHuddle();
  fireEvent.press(await findButton('Type'));

  fireEvent.changeText(screen.getByLabelText('Message the panel'), 'a'.repeat(20_005));

  expect(screen.getByText(/5 characters over the limit/)).toBeOnTheScreen();
  expect(await findButton('Send')).toBeDisabled();
});

test('leaving by the chevron pauses the huddle', async () => {
  const { getHuddle } = await openHuddle();

  fireEvent.press(await findButton('Pause and leave'));

  await waitFor(async () => expect((await getHuddle()).status).toBe('paused'));
});

test('an End that does not reach the server leaves the huddle paused, with the reason', async () => {
  await server.setFaults([{ path: '/end$', drop: true }]);
  await openHuddle();

  fireEvent.press(await findButton('End'));

  expect(await screen.findByText(/Can’t reach Quintet/)).toBeOnTheScreen();
  expect(screen.getByText('Paused')).toBeOnTheScreen();
});

test('a typed message that was not sent survives a restart', async () => {
  const { services, unmount } = await openHuddle();
  fireEvent.press(await findButton('Type'));
  fireEvent.changeText(screen.getByLabelText('Message the panel'), 'What about churn?');
  fireEvent.press(await findButton('Pause'));
  await findButton('Resume');
  unmount();

  renderApp(services);
  await pressButton(`Resume ${TOPIC}`);
  await pressButton('Type');

  expect(await screen.findByDisplayValue('What about churn?')).toBeOnTheScreen();
});
