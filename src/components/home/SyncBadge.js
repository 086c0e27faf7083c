import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useSyncStatus } from '../../hooks/useStatus';
import { useHomeStyles } from '../../styles/homeStyles';
import { useColors } from '../../styles/themedStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const WARNING = { background: 'headerWarning', color: 'onHeaderWarning' };
const ERROR = { background: 'headerError', color: 'onHeaderError' };

function getSyncBadge({ pendingCount, rejectedCount, isOnline, hasServerError, lastSyncedAt }) {
  if (pendingCount > 0) {
    const icon = isOnline ? 'cloud-upload' : 'cloud-offline';
    return { ...(rejectedCount > 0 ? ERROR : WARNING), icon, text: `${pendingCount} pending` };
  }
  if (rejectedCount > 0) {
    return { ...ERROR, icon: 'alert-circle', text: `${rejectedCount} not sent` };
  }
  if (!isOnline) {
    return { ...WARNING, icon: 'cloud-offline', text: 'Offline' };
  }
  if (hasServerError) {
    return { ...WARNING, icon: 'alert-circle', text: 'Not synced' };
  }
  if (!lastSyncedAt) {
    return { icon: 'sync', text: 'Syncing' };
  }
  return { icon: 'cloud-done', iconColor: 'headerSuccess', text: 'Synced' };
}

export function StatusPill({
  icon,
  text,
  background = 'headerControl',
  color = 'onHeader',
  iconColor = color,
  ...viewProps
}) {
  const styles = useHomeStyles();
  const colors = useColors();

  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]} {...viewProps}>
      <Icon name={icon} size={15} color={iconColor} />
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

export function SyncBadge() {
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const badge = getSyncBadge(useSyncStatus());

  return (
    <Touchable
      label={`Sync queue, ${badge.text}`}
      onPress={() => navigation.navigate('SyncQueue')}
      style={styles.badgeTarget}
    >
      <StatusPill {...badge} />
    </Touchable>
  );
}
