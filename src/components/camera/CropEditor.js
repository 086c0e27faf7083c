import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FULL_CROP, rotateCrop } from '../../domain/crop';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useCameraStyles } from '../../styles/cameraStyles';
import { ActionBar } from '../ActionBar';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Header } from '../Header';
import { CropArea } from './CropArea';

/** Stays busy until `onConfirm({rotation, crop})` resolves, and keeps the edits if it rejects. */
export function CropEditor({ image, onConfirm, onRetake, onClose }) {
  const styles = useCameraStyles();
  const insets = useSafeAreaInsets();
  // Buttons below the image would leave a short window too little of it to crop.
  const hasSideButtons = useIsShortWindow();
  const [rotation, setRotation] = useState(0);
  const [crop, setCrop] = useState(FULL_CROP);
  const confirmation = useAsyncAction(() => onConfirm({ rotation, crop }));

  function rotateImage() {
    setRotation((rotation + 90) % 360);
    setCrop(rotateCrop(crop));
  }

  const buttons = (
    <>
      <Button title="Rotate" variant="secondary" onPress={rotateImage} />
      <Button
        title="Retake"
        variant="secondary"
        isDisabled={confirmation.isRunning}
        onPress={onRetake}
      />
      <Button
        title="Use scan"
        isLoading={confirmation.isRunning}
        onPress={confirmation.run}
        style={!hasSideButtons && styles.mainAction}
      />
    </>
  );

  return (
    <>
      <Header
        isOverCamera
        title="Crop document"
        subtitle="Drag the corners to fit the page"
        leftAction={{ icon: 'close', label: 'Close camera', onPress: onClose }}
      />
      <View style={[styles.fill, hasSideButtons && [styles.row, { marginBottom: insets.bottom }]]}>
        <CropArea image={image} rotation={rotation} crop={crop} onChange={setCrop} />
        {hasSideButtons && <View style={[styles.controls, styles.sideControls]}>{buttons}</View>}
      </View>
      {confirmation.errorMessage && (
        <View style={styles.controls}>
          <Banner tone="error" title="The scan was not saved" message={confirmation.errorMessage} />
        </View>
      )}
      {!hasSideButtons && <ActionBar isRow>{buttons}</ActionBar>}
    </>
  );
}
