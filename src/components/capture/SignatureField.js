import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useDevice } from '../../hooks/useServices';
import { usePodCaptureStyles } from '../../styles/podCaptureStyles';
import { SIZES } from '../../styles/theme';
import { useColors } from '../../styles/themedStyles';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Field } from '../Field';
import { Touchable } from '../Touchable';

export function SignatureField({ label, signature, error, onChange }) {
  const styles = usePodCaptureStyles();
  const colors = useColors();
  const { SignaturePad } = useDevice().components;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { width, height } = useWindowDimensions();
  // A rotation must not narrow the pad, which would cut off the strokes on its right.
  const maxWidth = Math.min(width, height) - 2 * SIZES.gutter;
  const padRef = useRef(null);
  const [hasInk, setHasInk] = useState(Boolean(signature));

  function clearSignature() {
    padRef.current.clear();
    setHasInk(false);
    onChange(null);
  }

  const clearButton = (
    <Button
      variant="text"
      title="Clear"
      label="Clear signature"
      isDisabled={!hasInk}
      onPress={clearSignature}
    />
  );

  return (
    <Field
      name="signature"
      label={label}
      labelAccessory={clearButton}
      error={error}
      style={[styles.signatureField, { maxWidth }]}
    >
      <View style={[styles.signatureBox, error && styles.invalidSignatureBox]}>
        <View accessible role="img" aria-label="Signature pad" style={styles.signaturePad}>
          <SignaturePad
            ref={padRef}
            initialSignature={signature ?? undefined}
            penColor={colors.ink}
            backgroundColor={colors.paper}
            onBegin={() => setHasInk(true)}
            onChange={onChange}
            style={styles.signaturePad}
          />
        </View>
        {!hasInk && (
          <View style={[styles.signatureOverlay, styles.signaturePrompt]}>
            <AppText color="inkVariant">{isKeyboardVisible ? 'Tap to sign' : 'Sign here'}</AppText>
          </View>
        )}
        {/* Closing the keyboard scrolls the form, which would distort a stroke in progress. */}
        {isKeyboardVisible && (
          <Touchable
            label="Close the keyboard to sign"
            onPress={Keyboard.dismiss}
            style={styles.signatureOverlay}
          />
        )}
      </View>
    </Field>
  );
}
