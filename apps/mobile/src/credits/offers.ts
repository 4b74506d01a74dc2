import type { CreditPack } from '@quintet/contracts';
import { i18n } from '../i18n';
import type { StorePack } from '../services';

/** A pack that both the server and the store know. */
export interface Offer {
  packId: string;
  creditCount: number;
  displayPrice: string;
}

/** The number of minor units depends on the currency: 499 is $4.99, but ¥499. */
export function formatPrice(priceMinor: number, currency: string): string {
  const format = new Intl.NumberFormat(i18n.language, { style: 'currency', currency });
  const fractionDigits = format.resolvedOptions().maximumFractionDigits ?? 0;
  return format.format(priceMinor / 10 ** fractionDigits);
}

export function listOffers(
  packs: readonly CreditPack[],
  storePacks: readonly StorePack[]
): Offer[] {
  return packs.flatMap(pack => {
    const storePack = storePacks.find(({ id }) => id === pack.id);
    if (!storePack) return [];
    const displayPrice = storePack.displayPrice ?? formatPrice(pack.priceMinor, pack.currency);
    return [{ packId: pack.id, creditCount: pack.credits, displayPrice }];
  });
}

/** Formats the time that `creditCount` buys, at one credit a minute. */
export function formatCreditTime(creditCount: number): string {
  const hours = i18n.t('credits.time.hours', { count: Math.floor(creditCount / 60) });
  const minutes = i18n.t('credits.time.minutes', { count: creditCount % 60 });
  if (creditCount < 60) return minutes;
  return creditCount % 60 === 0 ? hours : `${hours} ${minutes}`;
}
