import { useState } from 'react';

import { parseAwb } from '../domain/awb';
import { createScanFilter } from '../domain/scanFilter';
import { useCamera } from './useCamera';
import { useDevice } from './useServices';

const INVALID_CODE_NOTICE = { tone: 'warning', title: 'This is not a shipment barcode' };
const INVALID_TEXT_NOTICE = {
  tone: 'warning',
  title: 'This is not an AWB',
  message: 'An AWB has 4 to 40 letters and digits.',
};

/**
 * Reads AWBs from the camera and from typed text, and holds the notice about the last one.
 * `onAwb(awb)` runs once for each label. While `isPaused`, labels in view are consumed silently.
 */
export function useAwbScanner({ knownAwbs, isPaused = false, onAwb }) {
  const { clock, feedback } = useDevice();
  const camera = useCamera();
  const [scanFilter] = useState(createScanFilter);
  const [notice, setNotice] = useState(null);

  /** Only an accepted parcel beeps, so that the agent can scan without watching the screen. */
  function signalResult(tone) {
    if (tone === 'success') feedback.beep();
    feedback.pulse(tone);
  }

  /** `result` is Banner props with the tone "success", "warning" or "error". */
  function reportResult(result) {
    signalResult(result.tone);
    setNotice(result);
  }

  function handleFrame(values) {
    const scan = scanFilter.processFrame(values, new Set(knownAwbs), clock.now());
    if (!scan || isPaused) return;
    if (scan.awb) onAwb(scan.awb);
    else reportResult(INVALID_CODE_NOTICE);
  }

  /** Returns whether `text` is an AWB. */
  function submitText(text) {
    const scan = parseAwb(text, new Set(knownAwbs));
    if (scan) onAwb(scan.awb);
    else reportResult(INVALID_TEXT_NOTICE);
    return Boolean(scan);
  }

  return {
    camera,
    isPaused,
    notice,
    setNotice,
    signalResult,
    reportResult,
    handleFrame,
    submitText,
  };
}
