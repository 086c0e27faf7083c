import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { logError } from '../../utils/logError';

const START_TIMEOUT_MS = 8 * 1000;

/** The back camera with one `output`. The caller sets `isActive` to focused AND foreground. */
export function CameraView({ output, isActive, isTorchOn, onReady, onUnavailable, style }) {
  const cameraDevice = useCameraDevice('back');
  const [hasStarted, setHasStarted] = useState(false);
  const isRunning = isActive && hasStarted;
  const hasTorch = cameraDevice?.hasTorch ?? false;

  const reportReady = useEffectEvent(() => onReady?.({ hasTorch }));
  const reportUnavailable = useEffectEvent(() => onUnavailable?.());

  // The library cannot tell a missing camera from a device list that is still loading, and sends
  // torch failures and fatal errors to one callback. A camera that does not run covers them all.
  useEffect(() => {
    if (!isActive) return undefined;
    if (hasStarted) {
      reportReady();
      return undefined;
    }
    const timer = setTimeout(() => reportUnavailable(), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isActive, hasStarted]);

  // Even "off" fails on a camera that is stopped or has no torch.
  const requestedTorchMode = isTorchOn ? 'on' : 'off';
  const torchMode = isRunning && hasTorch ? requestedTorchMode : undefined;

  return (
    <View style={style}>
      {cameraDevice && (
        <Camera
          style={StyleSheet.absoluteFill}
          device={cameraDevice}
          outputs={[output]}
          isActive={isActive}
          torchMode={torchMode}
          // The default SurfaceView cannot be clipped to rounded corners.
          implementationMode="compatible"
          onStarted={() => setHasStarted(true)}
          onStopped={() => setHasStarted(false)}
          onError={logError}
        />
      )}
    </View>
  );
}
