import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInPhone, renderApp, setUpTestServer } from './renderApp';

const server = setUpTestServer();

test('Linked glasses shows its code although the list of devices fails to load', async () => {
  await server.setFaults([{ method: 'GET', path: '^/me/devices$', status: 429 }]);
  renderApp((await createSignedInPhone(server)).services);
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  fireEvent.press(await screen.findByRole('switch', { name: /^Linked glasses/ }));

  expect(await screen.findByText(/^The code works once/)).toBeOnTheScreen();
});
