import { useRef } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCamera } from '../../hooks/useCamera';
import { useDevice } from '../../hooks/useServices';
import { useCameraStyles } from '../../styles/cameraStyles';
import { useColors } from '../../styles/themedStyles';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Header } from '../Header';
import { Touchable } from '../Touchable';
import { CameraProblem } from './CameraProblem';

/** The viewfinder and shutter. The shutter stays busy until `onCapture(uri)` resolves. */
export function PhotoCapture({ title, hint, problemMessage, onCapture, onClose }) {
  const styles = useCameraStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const { PhotoCamera } = useDevice().components;
  const camera = useCamera();
  const cameraRef = useRef(null);
  const capture = useAsyncAction(async () => onCapture(await cameraRef.current.capture()));

  return (
    <>
      <Header
        isOverCamera
        title={title}
        leftAction={{ icon: 'close', label: 'Close camera', onPress: onClose }}
        rightAction={camera.torchAction}
      />
      {camera.problem ? (
        <View style={styles.problem}>
          <CameraProblem
            problem={camera.problem}
            message={problemMessage}
            onRetry={camera.restart}
          />
        </View>
      ) : (
        <View style={[styles.fill, isLandscape && styles.row, { marginBottom: insets.bottom }]}>
          <View style={styles.viewport}>
            {camera.shouldMount && (
              <PhotoCamera ref={cameraRef} style={styles.fill} {...camera.cameraProps} />
            )}
          </View>
          <View style={[styles.controls, isLandscape && styles.sideControls]}>
            {capture.errorMessage ? (
              <Banner tone="error" title="The photo was not saved" message={capture.errorMessage} />
            ) : (
              <AppText color="onCamera" isCentered>
                {hint}
              </AppText>
            )}
            <Touchable
              label="Take photo"
              aria-busy={capture.isRunning}
              isDisabled={!camera.isReady || capture.isRunning}
              onPress={capture.run}
              style={[styles.shutter, !camera.isReady && styles.disabledShutter]}
            >
              <View style={styles.shutterCenter}>
                {capture.isRunning && <ActivityIndicator color={colors.camera} />}
              </View>
            </Touchable>
          </View>
        </View>
      )}
    </>
  );
}
