import { formatCreditTime, formatPrice, listOffers } from './offers';

const PACKS = [
  { id: 'credits-30', credits: 30, priceMinor: 499, currency: 'USD' },
  { id: 'credits-120', credits: 120, priceMinor: 1599, currency: 'USD' },
];

test('a pack that the store does not sell is not offered', () => {
  expect(listOffers(PACKS, [{ id: 'credits-120' }, { id: 'unknown' }])).toEqual([
    { packId: 'credits-120', creditCount: 120, displayPrice: '$15.99' },
  ]);
});

test('the price of the store replaces the price of the server', () => {
  const offers = listOffers(PACKS, [{ id: 'credits-30', displayPrice: '5,49 €' }]);
  expect(offers).toMatchObject([{ displayPrice: '5,49 €' }]);
});

test('a currency without minor units is not divided', () => {
  expect(formatPrice(499, 'JPY')).toBe('¥499');
});

test.each([
  [1, '1 minute'],
  [30, '30 minutes'],
  [120, '2 hours'],
  [87, '1 hour 27 minutes'],
])('%i credits last %s', (creditCount, expected) => {
  expect(formatCreditTime(creditCount)).toBe(expected);
});
