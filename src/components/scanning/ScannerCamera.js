import { useDevice } from '../../hooks/useServices';
import { useScanningStyles } from '../../styles/scanningStyles';

/** Fills its parent with the camera of a useAwbScanner. */
export function ScannerCamera({ scanner }) {
  const styles = useScanningStyles();
  const { BarcodeScanner } = useDevice().components;
  const { shouldMount, cameraProps } = scanner.camera;

  if (!shouldMount) return null;
  return <BarcodeScanner {...cameraProps} onScan={scanner.handleFrame} style={styles.cameraFill} />;
}
