const MINOR_UNITS_PER_UNIT = 100;
const MAX_WHOLE_DIGIT_COUNT = 8;
const TYPED_AMOUNT_PATTERN = /^(?<whole>\d[\d.,]*?)(?:[.,](?<fraction>\d{0,2}))?$/;

function combineMinorUnits(wholeDigits, fractionDigits = '') {
  return Number(wholeDigits) * MINOR_UNITS_PER_UNIT + Number(fractionDigits.padEnd(2, '0'));
}

/** Converts the API's decimal string, such as "500.25", to minor units without floating point. */
export function parseDecimalAmount(decimalAmount) {
  return combineMinorUnits(...decimalAmount.split('.'));
}

export function toDecimalAmount(amountMinor) {
  const fractionDigits = String(amountMinor % MINOR_UNITS_PER_UNIT).padStart(2, '0');
  return `${Math.floor(amountMinor / MINOR_UNITS_PER_UNIT)}.${fractionDigits}`;
}

export function toTypedAmount(amountMinor) {
  return toDecimalAmount(amountMinor).replace(/\.00$/, '');
}

function getGroupSeparator(locale) {
  const parts = new Intl.NumberFormat(locale).formatToParts(1_000_000);
  return parts.find((part) => part.type === 'group')?.value;
}

/**
 * Returns the minor units of a typed amount, or null when `text` is not an amount. Keypads offer
 * either decimal separator, so both are accepted; only the group separator of `locale` groups digits.
 */
export function parseTypedAmount(text, locale) {
  const match = TYPED_AMOUNT_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) return null;

  const { whole, fraction } = match.groups;
  const groups = /^\d+$/.test(whole) ? [whole] : whole.split(getGroupSeparator(locale));
  const wholeDigits = groups.join('');
  const isGroupingValid = groups.length === 1 || groups.at(-1).length === 3;
  const isValid =
    isGroupingValid && /^\d+$/.test(wholeDigits) && wholeDigits.length <= MAX_WHOLE_DIGIT_COUNT;
  return isValid ? combineMinorUnits(wholeDigits, fraction) : null;
}

/** Returns a formatter of minor units that omits the fraction of whole amounts. */
export function createMoneyFormatter({ locale, currency }) {
  const [wholeFormat, fractionalFormat] = [0, 2].map(
    (digitCount) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: digitCount,
        maximumFractionDigits: digitCount,
      }),
  );
  return (amountMinor) => {
    const format = amountMinor % MINOR_UNITS_PER_UNIT === 0 ? wholeFormat : fractionalFormat;
    return format.format(amountMinor / MINOR_UNITS_PER_UNIT);
  };
}

export function getCurrencySymbol({ locale, currency }) {
  const parts = new Intl.NumberFormat(locale, { style: 'currency', currency }).formatToParts(0);
  return parts.find((part) => part.type === 'currency').value;
}
