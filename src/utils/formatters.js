import { createDateResolver } from '../domain/dates';
import { createMoneyFormatter, getCurrencySymbol } from '../domain/money';

function formatWithoutCommas(format, timestamp) {
  return format.format(timestamp).replaceAll(',', '');
}

/** Returns formatters for the time zone, locale and currency of `hub`. */
export function createFormatters(hub, clock) {
  const { locale, timeZone } = hub;
  const resolveDate = createDateResolver(timeZone);
  const timeFormat = new Intl.DateTimeFormat(locale, {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    timeZone: 'UTC',
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  const formatTime = (timestamp) => timeFormat.format(timestamp);
  const formatDate = (date) => formatWithoutCommas(dateFormat, Date.parse(`${date}T00:00:00Z`));
  const formatDateTime = (timestamp) =>
    `${formatDate(resolveDate(timestamp))}, ${formatTime(timestamp)}`;
  const getToday = () => resolveDate(clock.now());
  return {
    locale,
    currencySymbol: getCurrencySymbol(hub),
    formatMoney: createMoneyFormatter(hub),
    formatTime,
    formatDate,
    formatDateTime,
    /** Omits the date only when it is today's. */
    formatRecentTime: (timestamp) =>
      resolveDate(timestamp) === getToday() ? formatTime(timestamp) : formatDateTime(timestamp),
    getToday,
  };
}
