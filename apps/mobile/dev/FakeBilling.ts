import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import {
  PurchaseCancelledError,
  type Billing,
  type KeyValueStorage,
  type Payment,
  type StorePack,
} from '../src/services';

const PACK_IDS = ['credits-30', 'credits-120', 'credits-300'];
const PAYMENTS_KEY = 'payments';

export type PaymentOutcome = 'pay' | 'fail' | 'cancel';

export interface Checkout {
  packId: string;
  finish: (outcome: PaymentOutcome) => void;
}

/** A store that succeeds, fails or cancels on demand. The dev server accepts its payment ids. */
export class FakeBilling implements Billing {
  /** The purchase that waits for its outcome. */
  readonly checkout = createStore<Checkout | null>(() => null);

  /** As with a real store, `storage` must outlive a sign-out. */
  constructor(private readonly storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>) {}

  listPacks(): Promise<StorePack[]> {
    return Promise.resolve(PACK_IDS.map(id => ({ id })));
  }

  async buy(packId: string): Promise<Payment> {
    const outcome = await new Promise<PaymentOutcome>(finish => {
      this.checkout.setState({ packId, finish }, true);
    });
    this.checkout.setState(null, true);
    if (outcome === 'cancel') throw new PurchaseCancelledError();
    if (outcome === 'fail') throw new Error(`the test payment for ${packId} was declined`);

    const payment = { paymentId: `test_${packId}_${createUuid()}` };
    await this.storage.setItem(PAYMENTS_KEY, JSON.stringify([...(await this.restore()), payment]));
    return payment;
  }

  async restore(): Promise<Payment[]> {
    return JSON.parse((await this.storage.getItem(PAYMENTS_KEY)) ?? '[]') as Payment[];
  }
}
