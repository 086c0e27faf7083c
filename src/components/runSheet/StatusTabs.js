import { View } from 'react-native';

import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export function StatusTabs({ tabs, activeKey, onChange }) {
  const styles = useRunSheetStyles();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ key, title }) => (
        <Touchable
          key={key}
          role="tab"
          label={title}
          aria-selected={key === activeKey}
          onPress={() => onChange(key)}
          style={[styles.tab, key === activeKey && styles.activeTab]}
        >
          <AppText
            isCentered
            variant="bodyStrong"
            color={key === activeKey ? 'primary' : 'textVariant'}
          >
            {title}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
