import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createCameraSession } from '../../standIns/createCameraSession';
import { createEmitter } from '../../standIns/createEmitter';
import { CAMERA_SCENES, capturePhoto, drawViewfinder } from '../scenes/cameraScenes';

const FRAME_INTERVAL_MS = 40;
const DEFAULT_FRAME_COUNT = 3;

function Viewfinder({ testID, sceneName, barcode, isRunning, isTorchOn, style }) {
  const canvasRef = useRef(null);
  useEffect(() => drawViewfinder(canvasRef.current, sceneName, barcode), [sceneName, barcode]);
  const brightness = isTorchOn ? 1.15 : 0.9;

  return (
    <View testID={testID} style={style}>
      <canvas
        ref={canvasRef}
        className="fill viewfinder"
        style={{ filter: `brightness(${isRunning ? brightness : 0})` }}
      />
    </View>
  );
}

export function createCameraViews(store) {
  const useCameraSession = createCameraSession(store);
  const frames = createEmitter();

  function BarcodeScanner({ onScan, isTorchOn, style, ...sessionProps }) {
    const isRunning = useCameraSession(sessionProps);
    const barcode = useStore(store, (state) => state.lastBarcode);
    useEffect(() => (isRunning ? frames.subscribe(onScan) : undefined), [isRunning, onScan]);
    const viewProps = { barcode, isRunning, isTorchOn, style };
    return <Viewfinder testID="barcode-scanner" sceneName="parcel" {...viewProps} />;
  }

  function PhotoCamera({ ref, isTorchOn, style, ...sessionProps }) {
    const isRunning = useCameraSession(sessionProps);
    const sceneName = useStore(store, (state) => state.cameraScene);
    useImperativeHandle(ref, () => ({
      async capture() {
        if (!isRunning) throw new Error('capture() was called while the camera is not running');
        return URL.createObjectURL(await capturePhoto(sceneName));
      },
    }));
    return <Viewfinder testID="photo-camera" {...{ sceneName, isRunning, isTorchOn, style }} />;
  }

  const controls = {
    /** Holds `values` in front of the scanner for `frameCount` analysed frames. */
    async scan(values, frameCount = DEFAULT_FRAME_COUNT) {
      store.setState({ lastBarcode: values[0] });
      for (let index = 0; index < frameCount; index += 1) {
        frames.emit(values);
        await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
      }
    },
    isScanning: frames.hasListeners,
    setCameraScene(cameraScene) {
      if (!CAMERA_SCENES[cameraScene]) {
        throw new Error(`cameraScene=${cameraScene} is not one of ${Object.keys(CAMERA_SCENES)}`);
      }
      store.setState({ cameraScene });
    },
  };

  return { components: { BarcodeScanner, PhotoCamera }, controls };
}
