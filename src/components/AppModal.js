import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';

/** Shown while mounted; the back button calls `onClose`. Toasts stay behind its window. */
export function AppModal({ label, onClose, ...modalProps }) {
  // A field that kept the focus would bring the keyboard back when the modal closes.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return <Modal animationType="fade" aria-label={label} onRequestClose={onClose} {...modalProps} />;
}
