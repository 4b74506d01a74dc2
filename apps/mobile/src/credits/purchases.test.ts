import { FakeStorage } from '../../test/fakeServices/device';
import { ApiError } from '../api/apiError';
import { PurchaseCancelledError } from '../services';
import { buyPack, recoverPurchases, restorePurchases } from './purchases';

const PAYMENT = { paymentId: 'payment-1' };
const PURCHASE = { balance: 30, credits: 30, isDuplicate: false };
const CREDITED = { name: 'credited', creditCount: 30 };
const NETWORK_ERROR = new ApiError('network', 'timeout');

function createContext() {
  return {
    storage: new FakeStorage(),
    billing: {
      listPacks: jest.fn(),
      buy: jest.fn().mockResolvedValue(PAYMENT),
      restore: jest.fn().mockResolvedValue([PAYMENT]),
    },
    confirmPayment: jest.fn().mockResolvedValue(PURCHASE),
  };
}

async function createContextWithUnconfirmedPayment() {
  const context = createContext();
  context.confirmPayment.mockRejectedValueOnce(NETWORK_ERROR);
  expect(await buyPack(context, 'credits-30')).toEqual({ name: 'unconfirmed' });
  return context;
}

/** The checkout never settles, as when the process ends while the store's sheet is open. */
async function createContextWithInterruptedCheckout() {
  const context = createContext();
  await new Promise<void>(resolve => {
    context.billing.buy.mockImplementation(() => new Promise(() => resolve()));
    void buyPack(context, 'credits-30');
  });
  return context;
}

describe('buyPack', () => {
  test('credits the payment that the server confirms', async () => {
    const context = createContext();
    expect(await buyPack(context, 'credits-30')).toEqual(CREDITED);
    expect(context.confirmPayment.mock.calls).toEqual([['payment-1']]);
  });

  test.each([
    ['cancelled', new PurchaseCancelledError()],
    ['paymentFailed', new Error('card declined')],
  ])('confirms nothing when the outcome is %s', async (name, error) => {
    const context = createContext();
    context.billing.buy.mockRejectedValue(error);
    expect(await buyPack(context, 'credits-30')).toEqual({ name });
    expect(context.confirmPayment).not.toHaveBeenCalled();
  });

  test('does not keep a payment that the server rejects', async () => {
    const context = createContext();
    context.confirmPayment.mockRejectedValue(new ApiError('payment_rejected', 'unknown payment'));
    expect(await buyPack(context, 'credits-30')).toEqual({ name: 'rejected' });
    expect(await recoverPurchases(context)).toBeNull();
  });
});

describe('recoverPurchases', () => {
  test('does not ask the store after a finished purchase', async () => {
    const context = createContext();
    await buyPack(context, 'credits-30');
    expect(await recoverPurchases(context)).toBeNull();
    expect(context.billing.restore).not.toHaveBeenCalled();
  });

  test('confirms a stored payment once', async () => {
    const context = await createContextWithUnconfirmedPayment();
    expect(await recoverPurchases(context)).toEqual(CREDITED);
    expect(await recoverPurchases(context)).toBeNull();
  });

  test('reports a payment whose first confirmation lost its response', async () => {
    const context = await createContextWithUnconfirmedPayment();
    context.confirmPayment.mockResolvedValue({ ...PURCHASE, isDuplicate: true });
    expect(await recoverPurchases(context)).toEqual(CREDITED);
  });

  test('finds the payment of an interrupted checkout in the store', async () => {
    const context = await createContextWithInterruptedCheckout();
    expect(await recoverPurchases(context)).toEqual(CREDITED);
  });

  test('asks the store again until the server has answered', async () => {
    const context = await createContextWithInterruptedCheckout();
    context.confirmPayment.mockRejectedValueOnce(NETWORK_ERROR);
    await recoverPurchases(context);
    expect(await recoverPurchases(context)).toEqual(CREDITED);
  });
});

describe('restorePurchases', () => {
  test('counts only payments that were not credited before', async () => {
    const context = createContext();
    context.billing.restore.mockResolvedValue([PAYMENT, { paymentId: 'payment-2' }]);
    context.confirmPayment.mockResolvedValueOnce({ ...PURCHASE, isDuplicate: true });
    expect(await restorePurchases(context)).toEqual(CREDITED);
  });

  test('reports that nothing is missing', async () => {
    const context = createContext();
    context.confirmPayment.mockResolvedValue({ ...PURCHASE, isDuplicate: true });
    expect(await restorePurchases(context)).toEqual({ name: 'nothingToRestore' });
  });

  test('reports a store that does not answer', async () => {
    const context = createContext();
    context.billing.restore.mockRejectedValue(new Error('store unavailable'));
    expect(await restorePurchases(context)).toEqual({ name: 'restoreFailed' });
  });
});
