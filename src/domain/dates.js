import dayjs from 'dayjs';

/** `date` and the result are calendar dates in the form YYYY-MM-DD. */
export function addDays(date, dayCount) {
  return dayjs(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

/** Returns a function from epoch milliseconds to the calendar date in `timeZone`. */
export function createDateResolver(timeZone) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return (timestamp) => {
    const parts = format.formatToParts(timestamp);
    return ['year', 'month', 'day']
      .map((type) => parts.find((part) => part.type === type).value)
      .join('-');
  };
}
