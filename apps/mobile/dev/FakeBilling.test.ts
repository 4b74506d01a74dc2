import { PurchaseCancelledError } from '../src/services';
import { FakeBilling, type PaymentOutcome } from './FakeBilling';

function createStorage() {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
}

function buyWithOutcome(billing: FakeBilling, outcome: PaymentOutcome) {
  const payment = billing.buy('credits-30');
  billing.checkout.getState()?.finish(outcome);
  return payment;
}

test('a payment id names its pack', async () => {
  const payment = await buyWithOutcome(new FakeBilling(createStorage()), 'pay');

  expect(payment.paymentId).toMatch(/^test_credits-30_[\w-]+$/);
});

test('a payment is restored after a restart', async () => {
  const storage = createStorage();
  const payment = await buyWithOutcome(new FakeBilling(storage), 'pay');

  expect(await new FakeBilling(storage).restore()).toEqual([payment]);
});

test('a failed payment is not restored', async () => {
  const billing = new FakeBilling(createStorage());

  await expect(buyWithOutcome(billing, 'fail')).rejects.toThrow('declined');
  expect(await billing.restore()).toEqual([]);
});

test('cancelling rejects with PurchaseCancelledError', async () => {
  const payment = buyWithOutcome(new FakeBilling(createStorage()), 'cancel');

  await expect(payment).rejects.toBeInstanceOf(PurchaseCancelledError);
});
