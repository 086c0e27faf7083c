import {
  createMoneyFormatter,
  parseDecimalAmount,
  parseTypedAmount,
  toDecimalAmount,
} from './money';

test.each([
  ['0.07', 7],
  ['19.99', 1999],
  ['99999999.99', 9_999_999_999],
])('converts %s to minor units and back exactly', (decimalAmount, amountMinor) => {
  expect(parseDecimalAmount(decimalAmount)).toBe(amountMinor);
  expect(toDecimalAmount(amountMinor)).toBe(decimalAmount);
});

test.each([
  ['500', 'en-IN', 50_000],
  [' 500. ', 'en-IN', 50_000],
  ['500.5', 'en-IN', 50_050],
  ['500,50', 'en-IN', 50_050],
  ['1,250', 'en-IN', 125_000],
  ['1,25,000.75', 'en-IN', 12_500_075],
  ['1.250,50', 'de-DE', 125_050],
  ['1 250,50', 'fr-FR', 125_050],
])('reads the typed amount "%s" in %s', (text, locale, amountMinor) => {
  expect(parseTypedAmount(text, locale)).toBe(amountMinor);
});

test.each(['', 'abc', '-5', '1.250', '1.2.3', '1,2,3', '1e3', '999999999'])(
  'refuses the typed amount "%s" in en-IN',
  (text) => {
    expect(parseTypedAmount(text, 'en-IN')).toBeNull();
  },
);

test.each([
  [12_500_000, '₹1,25,000'],
  [34_950, '₹349.50'],
])('formats %i minor units as %s', (amountMinor, text) => {
  expect(createMoneyFormatter({ locale: 'en-IN', currency: 'INR' })(amountMinor)).toBe(text);
});
