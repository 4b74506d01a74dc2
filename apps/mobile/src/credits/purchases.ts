import type { Purchase } from '@quintet/contracts';
import { getFailureCode } from '../api/apiError';
import { PurchaseCancelledError, type Billing, type KeyValueStorage } from '../services';

/** Set while the store's payment sheet is open, when no `paymentId` is known yet. */
const OPEN_CHECKOUT_KEY = 'credits.openCheckout';
const PAYMENT_IDS_KEY = 'credits.unconfirmedPaymentIds';

export type PurchaseOutcome =
  | { name: 'credited'; creditCount: number }
  | { name: 'cancelled' }
  | { name: 'paymentFailed' }
  /** The store took the payment, and the server has not answered. It stays on the device. */
  | { name: 'unconfirmed' }
  | { name: 'rejected' }
  | { name: 'nothingToRestore' }
  | { name: 'restoreFailed' };

export interface PurchaseContext {
  billing: Billing;
  storage: KeyValueStorage;
  confirmPayment: (paymentId: string) => Promise<Purchase>;
}

type Confirmation = Purchase | 'rejected' | 'unconfirmed';

async function loadPaymentIds(storage: KeyValueStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(PAYMENT_IDS_KEY)) ?? '[]') as string[];
}

function savePaymentIds(storage: KeyValueStorage, paymentIds: string[]): Promise<void> {
  return storage.setItem(PAYMENT_IDS_KEY, JSON.stringify(paymentIds));
}

async function requestConfirmation(
  context: PurchaseContext,
  paymentId: string
): Promise<Confirmation> {
  try {
    return await context.confirmPayment(paymentId);
  } catch (error) {
    return getFailureCode(error) === 'payment_rejected' ? 'rejected' : 'unconfirmed';
  }
}

/** Confirms the stored payments and `restoredPaymentIds`. Null means that nothing changed. */
async function confirmPayments(
  context: PurchaseContext,
  restoredPaymentIds: string[]
): Promise<PurchaseOutcome | null> {
  const { storage } = context;
  const storedIds = await loadPaymentIds(storage);
  const unconfirmedIds: string[] = [];
  let creditCount = 0;
  let hasRejection = false;
  for (const paymentId of new Set([...storedIds, ...restoredPaymentIds])) {
    const confirmation = await requestConfirmation(context, paymentId);
    if (confirmation === 'unconfirmed') {
      unconfirmedIds.push(paymentId);
    } else if (confirmation === 'rejected') {
      hasRejection = true;
    } else if (!confirmation.isDuplicate || storedIds.includes(paymentId)) {
      // A stored payment is a duplicate if the response to its first confirmation was lost.
      creditCount += confirmation.credits;
    }
  }
  // The store keeps its own payments, so a restored one needs no copy here.
  const remainingIds = storedIds.filter(paymentId => unconfirmedIds.includes(paymentId));
  await savePaymentIds(storage, remainingIds);

  if (remainingIds.length > 0) return { name: 'unconfirmed' };
  if (unconfirmedIds.length > 0) return { name: 'restoreFailed' };
  if (creditCount > 0) return { name: 'credited', creditCount };
  return hasRejection ? { name: 'rejected' } : null;
}

export async function buyPack(
  context: PurchaseContext,
  packId: string
): Promise<PurchaseOutcome | null> {
  const { billing, storage } = context;
  await storage.setItem(OPEN_CHECKOUT_KEY, packId);
  let paymentId: string;
  try {
    ({ paymentId } = await billing.buy(packId));
  } catch (error) {
    await storage.removeItem(OPEN_CHECKOUT_KEY);
    return { name: error instanceof PurchaseCancelledError ? 'cancelled' : 'paymentFailed' };
  }
  await savePaymentIds(storage, [...(await loadPaymentIds(storage)), paymentId]);
  await storage.removeItem(OPEN_CHECKOUT_KEY);
  return confirmPayments(context, []);
}

export async function restorePurchases(context: PurchaseContext): Promise<PurchaseOutcome> {
  const payments = await context.billing.restore().catch(() => null);
  if (!payments) return { name: 'restoreFailed' };
  const paymentIds = payments.map(payment => payment.paymentId);
  return (await confirmPayments(context, paymentIds)) ?? { name: 'nothingToRestore' };
}

/** Finishes purchases that a crash or a lost connection interrupted. Null if there were none. */
export async function recoverPurchases(context: PurchaseContext): Promise<PurchaseOutcome | null> {
  const { storage } = context;
  // Asking the store can show its sign-in prompt, so this asks only after an interrupted checkout.
  const wasCheckoutOpen = (await storage.getItem(OPEN_CHECKOUT_KEY)) !== null;
  if (!wasCheckoutOpen) return confirmPayments(context, []);
  const outcome = await restorePurchases(context);
  if (outcome.name === 'restoreFailed' || outcome.name === 'unconfirmed') return outcome;
  await storage.removeItem(OPEN_CHECKOUT_KEY);
  return outcome.name === 'nothingToRestore' ? null : outcome;
}
