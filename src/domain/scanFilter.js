import { parseAwb } from './awb';

/** A code counts as a new scan only after it has been out of view for this long. */
export const REPEAT_INTERVAL_MS = 2000;
// A truncated read can pass a barcode's checksum, but rarely gives the same value twice.
const UNKNOWN_VALUE_READ_COUNT = 2;

function getPriority({ awb, isKnown }) {
  if (isKnown) return 2;
  return awb ? 1 : 0;
}

/** Keeps known AWBs if the frame has any, else unknown AWBs, else the other codes. */
function selectPreferredReads(reads) {
  const highestPriority = Math.max(...reads.map(getPriority));
  return reads.filter((read) => getPriority(read) === highestPriority);
}

/** Turns the camera's stream of frames into one scan for each label that is presented. */
export function createScanFilter() {
  const visibleCodes = new Map();

  function removeExpiredCodes(nowMs) {
    for (const [key, code] of visibleCodes) {
      if (nowMs - code.lastReadAtMs >= REPEAT_INTERVAL_MS) visibleCodes.delete(key);
    }
  }

  function recordRead(key, read, nowMs) {
    const code = visibleCodes.get(key) ?? { readCount: 0, isReported: false };
    visibleCodes.set(key, code);
    return Object.assign(code, { read, readCount: code.readCount + 1, lastReadAtMs: nowMs });
  }

  function isConfirmed({ read, readCount }) {
    return read.isKnown || readCount >= UNKNOWN_VALUE_READ_COUNT;
  }

  /**
   * Returns at most one scan for the frame's `values`, or null. The scan's `awb` is null when the
   * code is not a shipment barcode.
   */
  function processFrame(values, knownAwbs, nowMs) {
    removeExpiredCodes(nowMs);
    const reads = values.map((value) => parseAwb(value, knownAwbs) ?? { awb: null, value });
    // Two barcodes of one label can hold the same AWB; they are one read.
    const readsByKey = new Map(
      selectPreferredReads(reads).map((read) => [read.awb ?? read.value, read]),
    );
    const codes = [...readsByKey].map(([key, read]) => recordRead(key, read, nowMs));
    const newCode = codes.find((code) => !code.isReported && isConfirmed(code));
    if (!newCode) return null;
    newCode.isReported = true;
    return { awb: newCode.read.awb, isKnown: Boolean(newCode.read.isKnown) };
  }

  return { processFrame };
}
