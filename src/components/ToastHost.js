import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { RADII, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

const ACTION_BAR_CLEARANCE = 88;
const VISIBILITY_MS = 3500;

const APPEARANCES = {
  success: { icon: 'checkmark-circle', iconColor: 'headerSuccess' },
  info: { icon: 'information-circle', iconColor: 'onHeader' },
  error: { icon: 'alert-circle', iconColor: 'onDanger' },
};

function ToastCard({ type, text1, text2 }) {
  const styles = useStyles();
  const { icon, iconColor } = APPEARANCES[type];

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      style={[styles.card, type === 'error' && styles.errorCard]}
    >
      <Icon name={icon} size={24} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="onHeader">
          {text1}
        </AppText>
        {Boolean(text2) && (
          <AppText variant="caption" color="onHeader">
            {text2}
          </AppText>
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const renderToast = (params) => (params.isVisible ? <ToastCard {...params} /> : null);
const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only on iOS.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + ACTION_BAR_CLEARANCE}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: 480,
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.headerControl,
    backgroundColor: colors.header,
    boxShadow: `0 4px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  errorCard: { borderColor: colors.danger, backgroundColor: colors.danger },
  texts: { flex: 1 },
}));
