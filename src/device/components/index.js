export { BarcodeScanner } from './BarcodeScanner';
export { PhotoCamera } from './PhotoCamera';
export { SignaturePad } from './SignaturePad';
export { StopMap } from './StopMap';
