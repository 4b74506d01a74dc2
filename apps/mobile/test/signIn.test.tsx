import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from './fakeServices';
import { createEmail, createSignedInPhone, renderApp, setUpTestServer } from './renderApp';

const EMPTY_STATE = 'No huddles yet. Bring a topic.';

const server = setUpTestServer();

async function signIn(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  const codeField = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(codeField, await server.getSignInCode(email));
}

test('acceptance check 1: signing in shows an empty Home and a balance of 0', async () => {
  renderApp(createFakeServices({ serverUrl: server.url }));

  await signIn(createEmail());

  expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
  expect(await screen.findByText('0 credits')).toBeOnTheScreen();
});

test('the user is still signed in after a restart', async () => {
  const services = createFakeServices({ serverUrl: server.url });
  const { unmount } = renderApp(services);
  await signIn(createEmail());
  await screen.findByText(EMPTY_STATE);
  unmount();

  renderApp(services);

  expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
});

test('a revoked token returns to Sign-in and leaves the keychain', async () => {
  const { services, token } = await createSignedInPhone(server);
  renderApp(services);
  await screen.findByText(EMPTY_STATE);

  await server.request('POST', '/auth/sign-out', { token });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(async () => expect(await services.credentials.loadToken()).toBeNull());
});

test('a sign-in after a revocation in the background counts as foreground', async () => {
  const { services, token } = await createSignedInPhone(server);
  renderApp(services);
  await screen.findByText(EMPTY_STATE);
  services.lifecycle.emit(false);
  await server.request('POST', '/auth/sign-out', { token });
  await screen.findByLabelText('Email address');
  services.lifecycle.emit(true);

  await signIn(createEmail());

  await screen.findByText(EMPTY_STATE);
  expect(focusManager.isFocused()).toBe(true);
});
