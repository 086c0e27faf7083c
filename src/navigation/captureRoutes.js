import { FailureScreen } from '../screens/FailureScreen';
import { LoadCheckScreen } from '../screens/LoadCheckScreen';
import { PodCaptureScreen } from '../screens/PodCaptureScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SelfRunSheetScreen } from '../screens/SelfRunSheetScreen';

export const captureRoutes = {
  PodCapture: PodCaptureScreen,
  Failure: FailureScreen,
  Scan: ScanScreen,
  SelfRunSheet: SelfRunSheetScreen,
  LoadCheck: LoadCheckScreen,
};
