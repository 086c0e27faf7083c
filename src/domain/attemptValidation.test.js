import { validateCompletion, validateFailure } from './attemptValidation';
import { createMoneyFormatter } from './money';

const DELIVERY = { type: 'DELIVERY', status: 'PENDING', paymentMode: 'PREPAID', codAmountMinor: 0 };
const COD_DELIVERY = { ...DELIVERY, paymentMode: 'COD', codAmountMinor: 50_000 };
const SIGNATURE = { strokes: [[0, 80].map((x) => ({ x, y: 0 }))] };

function validateDelivery(overrides) {
  return validateCompletion(
    { tasks: [DELIVERY], receiverName: 'Meera Nair', signature: SIGNATURE, ...overrides },
    createMoneyFormatter({ locale: 'en-IN', currency: 'INR' }),
  );
}

test.each(['Al', '李明', '𠮷'.repeat(60)])('accepts the receiver name %s', (receiverName) => {
  expect(validateDelivery({ receiverName })).toEqual({});
});

test.each(['', ' A ', 'A\u0000', 'A'.repeat(61)])(
  'refuses the receiver name %j',
  (receiverName) => {
    expect(validateDelivery({ receiverName })).toHaveProperty('receiverName');
  },
);

test.each([
  [45_000, '₹50 short. Collect exactly ₹500.'],
  [50_001, '₹0.01 too much. Collect exactly ₹500.'],
  [null, 'Enter the cash collected. ₹500 is due.'],
])('explains the collected amount %s', (codCollectedMinor, message) => {
  expect(validateDelivery({ tasks: [COD_DELIVERY], codCollectedMinor })).toEqual({
    codCollected: message,
  });
});

test('accepts any cash on an unverified task', () => {
  const tasks = [{ ...DELIVERY, status: 'PENDING_VERIFY' }];

  expect(validateDelivery({ tasks, codCollectedMinor: 12_000 })).toEqual({});
});

test('refuses a single dot as a signature', () => {
  const signature = { strokes: [[{ x: 5, y: 5 }]] };

  expect(validateDelivery({ signature })).toHaveProperty('signature');
});

test('accepts a pickup without a signature', () => {
  const tasks = [{ ...DELIVERY, type: 'FORWARD_PICKUP' }];

  expect(validateDelivery({ tasks, signature: null })).toEqual({});
});

test.each([
  ['reasonCode', { reasonCode: null }],
  ['photos', { photos: [] }],
  ['photos', { photos: [{}, {}, {}, {}] }],
  ['remark', { remark: 'a'.repeat(201) }],
])('names %s for the failed attempt %j', (field, overrides) => {
  const fieldErrors = validateFailure({ reasonCode: 'OTHER', photos: [{}], ...overrides });

  expect(Object.keys(fieldErrors)).toEqual([field]);
});
