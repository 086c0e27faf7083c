import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Keeps the status bar's light icons readable where no header is fixed under them. */
export function StatusBarBackdrop() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.backdrop, { height: insets.top }]} />;
}

/** The green panel at the top of a screen, extended under the status bar. */
export function HeaderPanel({ style, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return <View style={[styles.panel, { paddingTop: insets.top + 8 }, style]}>{children}</View>;
}

/** `leftAction` and `rightAction` are IconButton props. `leftAction` defaults to Back. */
export function Header({
  title,
  subtitle,
  leftAction,
  rightAction,
  isOverCamera,
  style,
  children,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const variant = isOverCamera ? 'camera' : 'header';
  const backAction = { icon: 'arrow-back', label: 'Back', onPress: () => navigation.goBack() };

  return (
    <HeaderPanel style={[isOverCamera && styles.transparent, style]}>
      <View style={styles.row}>
        <IconButton variant={variant} {...(leftAction ?? backAction)} />
        <View style={styles.titles}>
          <AppText role="heading" variant="header" color="onHeader" isCentered numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="onHeaderVariant" isCentered numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {rightAction ? (
          <IconButton variant={variant} {...rightAction} />
        ) : (
          <View style={styles.spacer} />
        )}
      </View>
      {children}
    </HeaderPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: 10,
    paddingHorizontal: SIZES.gutter,
    paddingBottom: SIZES.gutter,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.header,
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.header,
  },
  transparent: { backgroundColor: 'transparent' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  titles: { flex: 1 },
  spacer: { width: SIZES.touchTarget },
}));
