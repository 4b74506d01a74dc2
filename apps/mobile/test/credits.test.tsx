import type { Credits } from '@quintet/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FakeBilling } from '../dev/FakeBilling';
import { FakeStorage } from './fakeServices/device';
import { createSignedInPhone, renderApp, setUpTestServer } from './renderApp';

const server = setUpTestServer();

async function openCredits(billing: FakeBilling | null) {
  const phone = await createSignedInPhone(server, { billing });
  const { unmount } = renderApp(phone.services);
  fireEvent.press(await screen.findByRole('button', { name: '0 credits' }));
  return { ...phone, unmount };
}

async function payForPack(billing: FakeBilling) {
  fireEvent.press(await screen.findByRole('button', { name: 'Buy 30 credits' }));
  await waitFor(() => expect(billing.checkout.getState()).not.toBeNull());
  billing.checkout.getState()?.finish('pay');
}

test('acceptance check 3: the 30-credit pack gives a balance of 30 and one purchase entry', async () => {
  const billing = new FakeBilling(new FakeStorage());
  const { token } = await openCredits(billing);

  await payForPack(billing);

  expect(await screen.findByText('Your new balance is 30 credits.')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(await screen.findByTestId('balance')).toHaveTextContent('30');
  expect(await screen.findByTestId('history-entry')).toHaveTextContent(/^30-credit pack.*\+30$/);
  const { ledgerEntries } = await server.request<Credits>('GET', '/credits', { token });
  expect(ledgerEntries).toMatchObject([{ reason: 'purchase', delta: 30 }]);
});

test('a payment is confirmed after a restart', async () => {
  const billing = new FakeBilling(new FakeStorage());
  const { services, unmount } = await openCredits(billing);
  await server.setFaults([{ path: '^/credits/confirm$', drop: true }]);
  await payForPack(billing);
  await screen.findByText(/Your payment went through/);
  unmount();
  await server.setFaults([]);

  renderApp(services);

  expect(await screen.findByRole('button', { name: '30 credits' })).toBeOnTheScreen();
});

test('without a Billing, purchases are unavailable', async () => {
  await openCredits(null);

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull();
});
