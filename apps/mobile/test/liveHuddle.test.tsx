import type { TurnPage, User } from '@quintet/contracts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeBilling } from '../dev/FakeBilling';
import { createFakeServices, ManualClock, type FakeServices } from './fakeServices';
import { FakeStorage } from './fakeServices/device';
import { startLoopbackProxy } from './loopbackProxy';
import { createEmail, createSignedInPhone, renderApp, setUpTestServer } from './renderApp';
import { findButton, listHuddles, pressButton, startHuddle } from './steps';

const SENTENCE = 'I charge ten dollars.';

const server = setUpTestServer();

async function createPhone(options?: Parameters<typeof createSignedInPhone>[1]) {
  const phone = await createSignedInPhone(server, options);
  await server.buyCredits(phone.token);
  return phone;
}

async function getHuddle(token: string) {
  return (await listHuddles(server, token))[0]!;
}

async function listTurns(token: string) {
  const path = `/huddles/${(await getHuddle(token)).id}/turns`;
  return (await server.request<TurnPage>('GET', path, { token })).turns;
}

function waitForFloor() {
  return waitFor(() => expect(screen.getByTestId('live-status')).toHaveTextContent(/Your turn/));
}

async function saySentence({ recorder }: FakeServices) {
  const talkButton = await findButton('Talk');
  fireEvent(talkButton, 'pressIn');
  await waitFor(() => expect(recorder.isRecording).toBe(true));
  await act(() => recorder.speak(SENTENCE));
  fireEvent(talkButton, 'pressOut');
  await screen.findByText(SENTENCE);
}

test('a first huddle: sign in, buy credits, speak, hear the panel, end, read the perspectives', async () => {
  const billing = new FakeBilling(new FakeStorage());
  billing.checkout.subscribe(checkout => checkout?.finish('pay'));
  const services = createFakeServices({ serverUrl: server.url, billing });
  const email = createEmail();
  renderApp(services);

  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await pressButton('Sign in');
  const codeField = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeField, await server.getSignInCode(email));
  await pressButton('0 credits');
  await pressButton('Buy 30 credits');
  await pressButton('Done');
  fireEvent.press(await screen.findByRole('tab', { name: /Huddles/ }));
  await startHuddle();
  await saySentence(services);
  await waitForFloor();
  await pressButton('End');

  await waitFor(() => expect(screen.getAllByTestId('perspective-summary')).toHaveLength(5));
  const voicedAdvisorIds = (await server.getVoiceRequests()).map(request => request.advisorId);
  expect(new Set(voicedAdvisorIds).size).toBeGreaterThanOrEqual(2);
  expect(services.player.startedUrls).not.toEqual([]);
});

test('acceptance check 5: a sentence gets a transcript and 2-3 replies that refer to each other', async () => {
  const { services, token } = await createPhone();
  renderApp(services);
  await startHuddle();

  await saySentence(services);
  await waitForFloor();

  const turns = await listTurns(token);
  const replies = turns.slice(turns.findIndex(turn => turn.text === SENTENCE) + 1);
  expect([2, 3]).toContain(replies.length);
  expect(replies[1]!.replyToTurnId).toBe(replies[0]!.id);
  expect(screen.getAllByText(/replying to/)).not.toEqual([]);
});

test('acceptance check 6: 2 min 10 s and End leave 27 of 30 credits', async () => {
  const { services, token } = await createPhone();
  renderApp(services);
  await startHuddle();

  await server.advanceClock(130_000);
  await screen.findByText('28 credits left');
  await pressButton('End');

  await screen.findByRole('tab', { name: 'Perspectives' });
  expect(await server.request<User>('GET', '/me', { token })).toMatchObject({ creditBalance: 27 });
});

test.each(['refuse', 'hang'] as const)(
  'acceptance check 7: 20 s of speech are sent after a network that would %s returns',
  async proxyMode => {
    const clock = new ManualClock();
    const advanceClock = (durationMs: number) => act(() => clock.advance(durationMs));
    const proxy = await startLoopbackProxy(server.url);
    const { services, token } = await createPhone({ clock, serverUrl: proxy.url });
    const speech = Array.from({ length: 60 }, (_, index) => `word${index}`).join(' ');
    const { unmount } = renderApp(services);
    try {
      await startHuddle();
      proxy.setMode(proxyMode);

      const talkButton = await findButton('Talk');
      fireEvent(talkButton, 'pressIn');
      void services.recorder.speak(speech, 20_000);
      await advanceClock(20_300);
      fireEvent(talkButton, 'pressOut');
      await advanceClock(10_000);

      await screen.findByText('Connection slow, switch to typing?');
      expect(await findButton('Talk')).toBeEnabled();

      proxy.setMode('forward');
      await waitFor(async () => {
        await clock.advance(250);
        expect((await listTurns(token)).map(turn => turn.text)).toContain(speech);
      });
      expect(screen.queryByText('Connection slow, switch to typing?')).toBeNull();
    } finally {
      unmount();
      await proxy.stop();
    }
  }
);

test('acceptance check 10: resuming on the web pauses the phone', async () => {
  const { email, services, token } = await createPhone();
  services.player.clipDurationMs = 120_000;
  renderApp(services);
  await startHuddle();
  await waitFor(() => expect(services.player.isPlaying).toBe(true));

  await server.request('POST', `/huddles/${(await getHuddle(token)).id}/resume`, {
    token: await server.signIn(email, 'web'),
    body: { clientId: 'browser-tab' },
  });

  expect(await screen.findByText('Continued on another device')).toBeOnTheScreen();
  expect(await findButton('Resume here')).toBeEnabled();
  expect(services.player.isPlaying).toBe(false);
});

test('acceptance check 12: a denied microphone gives text-only mode and a link to the settings', async () => {
  const { services } = await createPhone();
  services.permissions.microphoneStatus = 'denied';
  renderApp(services);
  await startHuddle();

  await screen.findByText('Microphone is off, so this huddle is text-only.');
  await pressButton('Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
  expect(screen.getByLabelText('Message the panel')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Talk' })).toBeNull();
});
