import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppModal } from '../AppModal';
import { Screen } from '../Screen';

/** Covers a form without leaving it. Shown while mounted; the back button calls `onClose`. */
export function CameraModal({ label, onClose, children }) {
  return (
    <AppModal label={label} onClose={onClose}>
      {/* An Android Modal is a separate window, which the app's root view does not reach. */}
      <GestureHandlerRootView>
        <Screen background="camera">{children}</Screen>
      </GestureHandlerRootView>
    </AppModal>
  );
}
