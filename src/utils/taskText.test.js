import { getPhoneText } from './taskText';

test.each([
  ['+919000000014', '+91 90000 00014'],
  ['+442079460958', '+44 20 7946 0958'],
  ['080-2525 0000', '080-2525 0000'],
  ['+9190000', '+9190000'],
  ['+919000000014 / +919000000015', '+919000000014 / +919000000015'],
  ['', 'No phone number'],
])('shows phone=%j as %j', (phone, expectedText) => {
  expect(getPhoneText({ phone })).toBe(expectedText);
});
