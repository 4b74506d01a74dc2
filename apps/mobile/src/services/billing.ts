export interface StorePack {
  id: string;
  /** The store's localized price. Without it the app formats the server's price. */
  displayPrice?: string;
}

export interface Payment {
  paymentId: string;
}

export class PurchaseCancelledError extends Error {}

export interface Billing {
  listPacks(): Promise<StorePack[]>;
  /** Rejects with `PurchaseCancelledError` if the user backs out. */
  buy(packId: string): Promise<Payment>;
  /** Resolves to the payments that the store holds for this user, confirmed or not. */
  restore(): Promise<Payment[]>;
}
