import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useScanningStyles } from '../../styles/scanningStyles';

/**
 * An invisible field for a scanner that types like a keyboard. It holds the focus without raising
 * the soft keyboard, so that the first scan needs no tap.
 */
export function WedgeScannerInput({ isPaused, onSubmit }) {
  const styles = useScanningStyles();
  const inputRef = useRef(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isListening = useIsFocused() && !isPaused && !isKeyboardVisible;

  useEffect(() => {
    if (isListening) inputRef.current.focus();
  }, [isListening]);

  function submitText({ nativeEvent: { text } }) {
    inputRef.current.clear();
    onSubmit(text);
  }

  return (
    <TextInput
      ref={inputRef}
      aria-hidden
      showSoftInputOnFocus={false}
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      // react-native-web reads only this older form of `submitBehavior`.
      blurOnSubmit={false}
      onSubmitEditing={submitText}
      style={styles.wedgeInput}
    />
  );
}
