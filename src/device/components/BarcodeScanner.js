import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

import { logError } from '../../utils/logError';
import { CameraView } from './CameraView';

// A new array would reconfigure the camera on every render. UPC-A is listed because ML Kit reads
// an EAN-13 that starts with 0 as UPC-A.
const BARCODE_FORMATS = ['code-128', 'code-39', 'qr-code', 'ean-13', 'upc-a'];

export function BarcodeScanner({ onScan, ...cameraProps }) {
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const values = barcodes.map((barcode) => barcode.rawValue).filter(Boolean);
      // The analysis of a frame can finish after the scanner was deactivated.
      if (cameraProps.isActive && values.length > 0) onScan(values);
    },
    onError: logError,
  });

  return <CameraView output={output} {...cameraProps} />;
}
