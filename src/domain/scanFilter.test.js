import { createScanFilter, REPEAT_INTERVAL_MS } from './scanFilter';

const KNOWN_AWBS = new Set(['DS48201734', 'DS48201790']);
const KNOWN_SCAN = { awb: 'DS48201734', isKnown: true };
const UNKNOWN_SCAN = { awb: 'DS48209911', isKnown: false };

function processFrames(frames, frameIntervalMs = 200) {
  const filter = createScanFilter();
  return frames
    .map((values, index) => filter.processFrame(values, KNOWN_AWBS, index * frameIntervalMs))
    .filter(Boolean);
}

test('reports a known AWB on its first read', () => {
  expect(processFrames([['DS48201734']])).toEqual([KNOWN_SCAN]);
});

test('reports an unknown AWB only on its second identical read', () => {
  expect(processFrames([['DS48209911']])).toEqual([]);
  expect(processFrames([['DS48209911'], ['DS48209911']])).toEqual([UNKNOWN_SCAN]);
});

test('one truncated read, then the correct value in 20 frames, is one scan', () => {
  const frames = [['DS482099'], ...Array(20).fill(['DS48209911'])];

  expect(processFrames(frames)).toEqual([UNKNOWN_SCAN]);
});

test('reports a label again after it has been out of view', () => {
  const scans = processFrames([['DS48201734'], ['DS48201734']], REPEAT_INTERVAL_MS);

  expect(scans).toEqual([KNOWN_SCAN, KNOWN_SCAN]);
});

test('prefers the known AWB among the codes of a frame', () => {
  const frames = Array(3).fill(['8901234567890', 'upi://pay?pa=shop@bank', 'DS48201734']);

  expect(processFrames(frames)).toEqual([KNOWN_SCAN]);
});

test('reports two known AWBs in one view once each', () => {
  const scans = processFrames(Array(4).fill(['DS48201734', 'DS48201790']));

  expect(scans.map((scan) => scan.awb)).toEqual(['DS48201734', 'DS48201790']);
});

test('treats a barcode and a QR code with the same AWB as one scan', () => {
  const frames = [['DS48201734'], ['https://track.example.com/DS48201734']];

  expect(processFrames(frames)).toEqual([KNOWN_SCAN]);
});

test('reports a code that is not a shipment barcode once, without an AWB', () => {
  const frames = Array(5).fill(['WIFI:T:WPA;S:Lobby;P:secret123;;']);

  expect(processFrames(frames)).toEqual([{ awb: null, isKnown: false }]);
});
