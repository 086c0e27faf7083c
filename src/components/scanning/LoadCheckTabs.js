import { View } from 'react-native';

import { useLoadCheckStyles } from '../../styles/loadCheckStyles';
import { useColors } from '../../styles/themedStyles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** `tabs` is [{label, tone, items}]. Each tab is also the counter of its items. */
export function LoadCheckTabs({ tabs, selectedIndex, onSelect }) {
  const styles = useLoadCheckStyles();
  const colors = useColors();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ label, tone, items }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected || items.length > 0 ? tone : 'textVariant';
        const selectedStyle = {
          borderColor: colors[tone],
          backgroundColor: colors[`${tone}Container`],
        };
        return (
          <Touchable
            key={label}
            role="tab"
            label={`${label} ${items.length}`}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.tab, isSelected && selectedStyle]}
          >
            <AppText variant="header" color={color}>
              {items.length}
            </AppText>
            <AppText variant="chip" color={color}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
