import { addDays, createDateResolver } from './dates';

test.each([
  ['Asia/Kolkata', '2027-01-12'],
  ['America/Los_Angeles', '2027-01-11'],
])('resolves the date in %s', (timeZone, date) => {
  expect(createDateResolver(timeZone)(Date.parse('2027-01-11T19:00:00Z'))).toBe(date);
});

test('adds a day across the end of a year', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});
