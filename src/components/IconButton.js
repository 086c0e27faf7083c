import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII } from '../styles/theme';
import { useColors } from '../styles/themedStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'textVariant' },
  header: { background: 'headerControl', foreground: 'onHeader' },
  camera: { background: 'cameraControl', foreground: 'onCamera' },
};

export function IconButton({ icon, variant = 'plain', isLoading, style, ...touchableProps }) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        <Icon name={icon} size={22} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
