import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

export function PasswordField(textFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${textFieldProps.label.toLowerCase()}`}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -12 },
});
