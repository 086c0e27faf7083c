import { getAwbVariants, parseAwb } from './awb';

const NO_AWBS = new Set();

describe('a value that is the AWB itself', () => {
  test.each([
    ['spaces and lower case', ' ds4820 1734 ', 'DS48201734'],
    ['leading zeros', '0012345678', '0012345678'],
    ['a symbology prefix', ']C1DS48201734', 'DS48201734'],
    ['ASCII 29 separators', ']C1\x1dDS48201734\x1d', 'DS48201734'],
    ['a trailing newline', ']C1DS48201734\r\n', 'DS48201734'],
    ['Code 39 delimiters', '*DS48201734*', 'DS48201734'],
    ['slashes', 'blr/2027/0042', 'BLR/2027/0042'],
    ['4 characters', 'A123', 'A123'],
    ['40 characters', '9'.repeat(40), '9'.repeat(40)],
  ])('is read with %s, known or not', (_description, value, awb) => {
    expect(parseAwb(value, new Set([awb]))).toEqual({ awb, isKnown: true });
    expect(parseAwb(value, NO_AWBS)).toEqual({ awb, isKnown: false });
  });

  test('is read with any punctuation when it is known', () => {
    expect(parseAwb('#1042+a', new Set(['#1042+A']))).toEqual({ awb: '#1042+A', isKnown: true });
  });

  test('outranks a derived candidate that is also known', () => {
    const knownAwbs = new Set(['1LS7000000000001', '1LS7000000000001-1']);

    expect(parseAwb('1LS7000000000001-1', knownAwbs).awb).toBe('1LS7000000000001-1');
  });
});

describe('a derived candidate', () => {
  test.each([
    ['an EAN-13 read as UPC-A', '012345678905', '0012345678905'],
    ['a piece number', 'DS48201734-2', 'DS48201734'],
    ['a URL path', 'https://track.example.com/t/ds48201734?lang=en', 'DS48201734'],
    ['a URL query', 'https://example.com/?next=track%3Fawb%3DDS48201734', 'DS48201734'],
    ['a JSON object', '{"awb": "DS48201734", "pieces": 2}', 'DS48201734'],
    ['one GS1 field', ']C1420560008\x1dDS48201734', 'DS48201734'],
  ])('finds a known AWB in %s', (_description, value, awb) => {
    expect(parseAwb(value, new Set([awb]))).toEqual({ awb, isKnown: true });
  });

  test.each(['012345678905', 'DS48201734-2'])('never replaces the unknown value %s', (value) => {
    expect(parseAwb(value, NO_AWBS)).toEqual({ awb: value, isKnown: false });
  });

  test('does not match a known AWB that is only part of a longer number', () => {
    expect(parseAwb('DS482017345', new Set(['DS48201734'])).isKnown).toBe(false);
  });
});

test.each([
  ['a payment link', 'upi://pay?pa=shop@bank&am=500&tn=DS48201734'],
  ['a Wi-Fi password', 'WIFI:T:WPA;S:Lobby;P:secret123;;'],
  ['a URL without a known AWB', 'https://track.example.com/t/DS99999999'],
  ['a list of several known AWBs', '{"awbs": ["DS48201734", "DS48201790"]}'],
  ['a web address', 'www.example.com/offers'],
  ['3 characters', 'A12'],
  ['41 characters', '9'.repeat(41)],
  ['only spaces', '     '],
])('%s is not a shipment barcode', (_description, value) => {
  expect(parseAwb(value, new Set(['DS48201734', 'DS48201790']))).toBeNull();
});

test('getAwbVariants lists the exact value before derived ones', () => {
  expect(getAwbVariants('DS48201734-2')).toEqual(['DS48201734-2', 'DS48201734']);
});
