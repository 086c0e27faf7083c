import { useRef, useState } from 'react';

import { getErrorMessage } from '../utils/errorMessages';

/** Runs `action` at most once at a time, and keeps its failure in the agent's words. */
export function useAsyncAction(action) {
  // State alone would let a second press in the same frame through.
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState({ isRunning: false, errorMessage: null });

  async function run() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus({ isRunning: true, errorMessage: null });
    try {
      await action();
      setStatus({ isRunning: false, errorMessage: null });
    } catch (error) {
      setStatus({ isRunning: false, errorMessage: getErrorMessage(error) });
    }
    isRunningRef.current = false;
  }

  return { ...status, run };
}
