import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { joinParts } from './text';

dayjs.extend(utc);
dayjs.extend(timezone);

const MINUTE_MS = 60 * 1000;
const DAY_FIELDS = { weekday: 'short', day: 'numeric', month: 'short' };
const TIME_FIELDS = { hour: 'numeric', minute: '2-digit' };

/**
 * Formats in the hub's zone, locale and currency, whatever the browser's are.
 * @param {import('../../../src/api/schema').HubResponse} hub
 */
export function createFormatter({ locale, timeZone, currency }) {
  const numberFormat = new Intl.NumberFormat(locale);
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    trailingZeroDisplay: 'stripIfInteger',
  });
  const timeFormat = new Intl.DateTimeFormat(locale, { ...TIME_FIELDS, timeZone });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DAY_FIELDS,
    ...TIME_FIELDS,
    timeZone,
  });
  // A date without a time parses as midnight UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DAY_FIELDS, timeZone: 'UTC' });
  const fullDateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'full', timeZone: 'UTC' });

  const formatNumber = (value) => numberFormat.format(value);
  const formatCount = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
  const formatMoney = (amount) => moneyFormat.format(amount);

  return {
    currencySymbol: moneyFormat.formatToParts(0).find(({ type }) => type === 'currency').value,
    getToday: (now = new Date()) => dayjs(now).tz(timeZone).format('YYYY-MM-DD'),
    formatNumber,
    formatCount,
    formatMoney,
    formatCashDifference: (amount) =>
      amount ? `${formatMoney(Math.abs(amount))} ${amount < 0 ? 'short' : 'over'}` : 'Cash matches',
    formatPayment: ({ paymentMode, codAmount }) =>
      paymentMode === 'COD' ? `COD ${formatMoney(codAmount)}` : 'Prepaid',
    formatParcel: ({ pieces, weightKg }) =>
      joinParts(formatCount(pieces, 'piece'), weightKg && `${formatNumber(weightKg)} kg`),
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatFullDate: (date) => fullDateFormat.format(new Date(date)),
    formatTime: (timestamp) => timeFormat.format(new Date(timestamp)),
    formatDateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
    formatDistance: (meters) =>
      meters < 1000
        ? `${formatNumber(Math.round(meters))} m`
        : `${formatNumber(Math.round(meters / 100) / 10)} km`,
    formatAge(timestamp, now) {
      const minuteCount = Math.floor((now - new Date(timestamp)) / MINUTE_MS);
      if (minuteCount < 1) return 'Just now';
      if (minuteCount < 60) return `${minuteCount} min ago`;
      const hourCount = Math.floor(minuteCount / 60);
      return hourCount < 48 ? `${hourCount} h ago` : `${Math.floor(hourCount / 24)} days ago`;
    },
  };
}
