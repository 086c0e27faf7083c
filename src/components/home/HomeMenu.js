import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { TrackingProblem } from '../../constants/enums';
import { isOpenTask } from '../../domain/tasks';
import { useDuty } from '../../hooks/useDuty';
import { useFormatters } from '../../hooks/useFormatters';
import { useTrackingStatus } from '../../hooks/useStatus';
import { useHomeStyles } from '../../styles/homeStyles';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';
import { OrderStopsDialog } from '../OrderStopsDialog';

const PROBLEMS_WITHOUT_LOCATION = [TrackingProblem.PERMISSION_DENIED, TrackingProblem.LOCATION_OFF];

function DutySwitch() {
  const styles = useHomeStyles();
  const { isOnDuty, toggleDuty } = useDuty();
  const { problem } = useTrackingStatus();
  const isSharing = isOnDuty && !PROBLEMS_WITHOUT_LOCATION.includes(problem);

  return (
    <MenuRow
      role="switch"
      label="On duty"
      aria-checked={isOnDuty}
      icon="radio-outline"
      iconColor={isSharing ? 'success' : 'textVariant'}
      title={isOnDuty ? 'On duty' : 'Off duty'}
      note={isSharing ? 'sharing location' : 'location not shared'}
      onPress={toggleDuty}
      trailing={
        <View style={[styles.switchTrack, isOnDuty && styles.switchTrackOn]}>
          <View style={[styles.switchThumb, isOnDuty && styles.switchThumbOn]} />
        </View>
      }
    />
  );
}

export function HomeMenu({ tasks, cashInHandMinor }) {
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const [isOrderDialogOpen, setIsOrderDialogOpen] = useState(false);
  const divider = <View style={styles.divider} />;

  return (
    <>
      <Card style={styles.menu}>
        <DutySwitch />
        {divider}
        <MenuRow
          icon="wallet-outline"
          title="Cash in hand"
          value={formatMoney(cashInHandMinor)}
          onPress={() => navigation.navigate('DaySummary')}
        />
      </Card>
      <Card style={styles.menu}>
        {tasks.some(isOpenTask) && (
          <>
            <MenuRow
              icon="swap-vertical"
              title="Order my stops"
              onPress={() => setIsOrderDialogOpen(true)}
            />
            {divider}
          </>
        )}
        <MenuRow
          icon="checkbox-outline"
          title="Load check"
          onPress={() => navigation.navigate('LoadCheck')}
        />
        {divider}
        <MenuRow
          icon="key-outline"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
      {isOrderDialogOpen && <OrderStopsDialog onClose={() => setIsOrderDialogOpen(false)} />}
    </>
  );
}
