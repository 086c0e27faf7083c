import { getErrorMessage } from '../utils/errorMessages';
import { showErrorToast } from '../utils/toast';
import { useAsyncAction } from './useAsyncAction';

/** A useAsyncAction for controls that have no room for an error text: it shows a toast. */
export function useActionWithToast(perform) {
  const { run, isRunning } = useAsyncAction(async () => {
    try {
      await perform();
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  });

  return { run, isRunning };
}
