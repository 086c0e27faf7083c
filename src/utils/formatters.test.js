import { createFormatters } from './formatters';

const HUB = { locale: 'en-IN', currency: 'INR', timeZone: 'Asia/Kolkata' };
const CLOCK = { now: () => Date.parse('2027-01-11T10:30:00+05:30') };

test.each([
  ['2027-01-11T00:05:00+05:30', '00:05'],
  ['2027-01-10T23:55:00+05:30', 'Sun 10 Jan, 23:55'],
])("formats the recent time %s in the hub's zone as %s", (isoTime, text) => {
  expect(createFormatters(HUB, CLOCK).formatRecentTime(Date.parse(isoTime))).toBe(text);
});
