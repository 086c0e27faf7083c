import { getLoadCheck } from '../domain/loadCheck';
import { getErrorMessage } from '../utils/errorMessages';
import { useAwbScanner } from './useAwbScanner';
import { useAgent } from './useServices';

/** Scans parcels against the day's `tasks`. */
export function useLoadCheck({ tasks, scannedUnexpectedAwbs, isPaused }) {
  const { stops } = useAgent();
  const loadCheck = getLoadCheck(tasks, scannedUnexpectedAwbs);
  const scanner = useAwbScanner({
    knownAwbs: [...tasks.map((task) => task.awb), ...scannedUnexpectedAwbs],
    isPaused,
    onAwb: (awb) => checkParcel(awb).catch(reportError),
  });

  function reportError(error) {
    scanner.reportResult({ tone: 'error', title: getErrorMessage(error) });
  }

  async function checkParcel(awb) {
    const task = loadCheck.expectedTasks.find((expectedTask) => expectedTask.awb === awb);
    if (!task) {
      await stops.addUnexpectedAwb(awb);
      scanner.reportResult({ tone: 'error', title: `${awb} is not one of your deliveries` });
      return;
    }
    await stops.setLoaded(task.id, true);
    scanner.reportResult({
      tone: 'success',
      title: task.isLoaded ? `${awb} is already loaded` : `${awb} loaded`,
      message: task.pieces > 1 ? `Check that you have all ${task.pieces} pieces.` : undefined,
    });
  }

  function applyChange(write) {
    scanner.setNotice(null);
    write.catch(reportError);
  }

  return {
    ...loadCheck,
    scanner,
    toggleLoaded: (task) => applyChange(stops.setLoaded(task.id, !task.isLoaded)),
    reset: () => applyChange(stops.resetLoadCheck()),
  };
}
