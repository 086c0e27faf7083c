import { View } from 'react-native';

import { AcquisitionState } from '../../constants/enums';
import { formatDistance } from '../../domain/geo';
import { captureFormStyles as styles } from '../../styles/captureFormStyles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

function describeLocation({ state, fix }) {
  switch (state) {
    case AcquisitionState.SEARCHING:
      return { color: 'textVariant', text: 'Finding your location…' };
    case AcquisitionState.READY:
      return { color: 'success', text: `Location ready, within ${Math.round(fix.accuracyM)} m` };
    case AcquisitionState.INACCURATE: {
      const accuracy = fix.accuracyM ? `, within ${formatDistance(fix.accuracyM)}` : '';
      return { color: 'warning', text: `Weak location${accuracy}. You can still save.` };
    }
    case AcquisitionState.NO_FIX:
      return { color: 'warning', text: 'No location found. You can still save.' };
    default:
      return { color: 'warning', text: 'No location' };
  }
}

export function LocationLine({ location }) {
  const { color, text } = describeLocation(location);

  return (
    <View style={styles.locationLine}>
      <Icon name="locate-outline" size={18} color={color} />
      <AppText variant="caption" color="textVariant" style={styles.locationText}>
        {text}
      </AppText>
    </View>
  );
}
