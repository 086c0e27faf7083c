import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { AppText } from './AppText';
import { FieldViewsContext } from './FormScreen';
import { Icon } from './Icon';

/** A label above any control, with its error or hint below. `name` is its key in form errors. */
export function Field({ name, label, labelAccessory, error, hint, style, children }) {
  const fieldViews = use(FieldViewsContext);

  function registerView(view) {
    fieldViews?.set(name, view);
  }

  return (
    <View ref={name ? registerView : undefined} collapsable={false} style={[styles.field, style]}>
      {Boolean(label) && (
        <View style={styles.row}>
          <AppText variant="label" color="textVariant" style={styles.text}>
            {label}
          </AppText>
          {labelAccessory}
        </View>
      )}
      {children}
      {Boolean(error) && (
        <View accessible role="alert" aria-live="polite" style={styles.row}>
          <Icon name="alert-circle" size={16} color="error" />
          <AppText variant="label" color="error" style={styles.text}>
            {error}
          </AppText>
        </View>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textVariant">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useControlStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZES.control,
    paddingHorizontal: SIZES.cardPadding,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
