import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { RADII } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';

/** Shown while mounted. `actions` is a list of Button props; the back button calls `onDismiss`. */
export function Dialog({ icon, tone = 'warning', title, message, actions, onDismiss }) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();

  return (
    <AppModal transparent label={title} onClose={onDismiss}>
      <SafeAreaView style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <View style={styles.dialog}>
            {!isShortWindow && <IconBox icon={icon} tone={tone} size={56} isRound />}
            <AppText role="heading" variant="header" isCentered>
              {title}
            </AppText>
            <AppText color="textVariant" isCentered>
              {message}
            </AppText>
            <View style={styles.actions}>
              {actions.map((action, index) => (
                <Button
                  key={action.title}
                  variant={index === 0 ? 'primary' : 'secondary'}
                  {...action}
                />
              ))}
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
    </AppModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    paddingVertical: 8,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    alignItems: 'center',
    gap: 10,
    padding: 20,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { alignSelf: 'stretch', gap: 8, marginTop: 10 },
}));
