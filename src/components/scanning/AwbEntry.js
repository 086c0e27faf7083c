import { useState } from 'react';
import { View } from 'react-native';

import { useScanningStyles } from '../../styles/scanningStyles';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { WedgeScannerInput } from './WedgeScannerInput';

/** Manual entry. It keeps the focus after Enter, so a keyboard-wedge scanner can send many AWBs. */
export function AwbEntry({ scanner, buttonTitle, ...fieldProps }) {
  const styles = useScanningStyles();
  const [text, setText] = useState('');

  function submitText(value) {
    if (value.trim() !== '' && scanner.submitText(value)) setText('');
  }

  return (
    <View style={styles.entry}>
      <TextField
        label="Type an AWB"
        placeholder={fieldProps.isLabelHidden ? 'Type an AWB' : 'AWB number'}
        value={text}
        onChangeText={setText}
        // A wedge scanner sends Enter before React has rendered its last characters into `text`.
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        submitBehavior="submit"
        enterKeyHint="go"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        style={styles.entryField}
        {...fieldProps}
      />
      <Button title={buttonTitle} onPress={() => submitText(text)} style={styles.entryButton} />
      <WedgeScannerInput isPaused={scanner.isPaused} onSubmit={submitText} />
    </View>
  );
}
