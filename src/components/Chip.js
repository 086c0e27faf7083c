import { StyleSheet, View } from 'react-native';

import { STATUS_PRESENTATION } from '../constants/taskPresentation';
import { RADII } from '../styles/theme';
import { useColors } from '../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Chip({ label, tone = 'neutral', icon }) {
  const colors = useColors();

  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Container`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText variant="chip" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

export function StatusChip({ status }) {
  const { label, tone, icon } = STATUS_PRESENTATION[status];

  return <Chip label={label} tone={tone} icon={icon} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.chip,
  },
});
