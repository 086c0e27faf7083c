import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { getErrorMessage } from '../utils/errorMessages';
import { showErrorToast } from '../utils/toast';

function reportError(error) {
  showErrorToast(getErrorMessage(error));
}

/** Runs `perform` at most once at a time, and shows a failure as a toast unless `onError` is given. */
export function useAction(perform, { onError = reportError } = {}) {
  // `isPending` changes one render later, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: () => perform(),
    onError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run() {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate();
    }
  }

  return { run, isPending };
}
