import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useCameraStyles } from '../../styles/cameraStyles';

const ACTION_STEP = 0.05;
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', offset: { x: -ACTION_STEP, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: ACTION_STEP, y: 0 } },
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -ACTION_STEP } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: ACTION_STEP } },
];

/** `onMove(offset)` gives the distance since `onMoveStart`, in fractions of `imageSize`. */
export function CropHandle({ label, position, imageSize, onMoveStart, onMove }) {
  const styles = useCameraStyles();
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(onMoveStart)
    .onUpdate(({ translationX, translationY }) =>
      onMove({ x: translationX / imageSize.width, y: translationY / imageSize.height }),
    );

  function handleAccessibilityAction({ nativeEvent }) {
    onMoveStart();
    onMove(MOVE_ACTIONS.find((action) => action.name === nativeEvent.actionName).offset);
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[
          styles.cropHandle,
          { left: position.x * imageSize.width, top: position.y * imageSize.height },
        ]}
      >
        <View style={styles.cropHandleDot} />
      </View>
    </GestureDetector>
  );
}
