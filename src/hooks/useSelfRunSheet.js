import { useState } from 'react';

import { AwbRejectedError } from '../domain/errors';
import { getErrorMessage } from '../utils/errorMessages';
import { useAwbScanner } from './useAwbScanner';
import { useAgent } from './useServices';

/** Scans into the stored list of a new self-DRS. `items` is that list, and `tasks` the day's work. */
export function useSelfRunSheet({ items, tasks }) {
  const { selfRunSheets } = useAgent();
  const [lookupCount, setLookupCount] = useState(0);
  const scanner = useAwbScanner({
    knownAwbs: [...items, ...tasks].map((entry) => entry.awb),
    onAwb: addAwb,
  });

  function reportError(error) {
    const tone = error instanceof AwbRejectedError ? 'warning' : 'error';
    scanner.reportResult({ tone, title: getErrorMessage(error) });
  }

  async function addAwb(awb) {
    setLookupCount((count) => count + 1);
    scanner.setNotice({ tone: 'info', icon: 'search', title: `Checking ${awb}` });
    try {
      const item = await selfRunSheets.addAwb(awb);
      scanner.reportResult({ tone: 'success', title: `${item.awb} added` });
    } catch (error) {
      reportError(error);
    }
    setLookupCount((count) => count - 1);
  }

  async function removeAwb(awb) {
    try {
      await selfRunSheets.removeAwb(awb);
      scanner.setNotice({ tone: 'info', icon: 'trash-outline', title: `${awb} removed` });
    } catch (error) {
      reportError(error);
    }
  }

  return { scanner, isLookingUp: lookupCount > 0, addAwb, removeAwb };
}
