import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { MAX_BULK_TASK_COUNT } from '../../constants/limits';
import { TYPE_PRESENTATION } from '../../constants/taskPresentation';
import { getCashDueMinor, isOpenTask } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { useColors } from '../../styles/themedStyles';
import { joinParts } from '../../utils/text';
import { Header } from '../Header';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { OrderStopsDialog } from '../OrderStopsDialog';

function SearchBox({ query, onChange }) {
  const styles = useRunSheetStyles();
  const colors = useColors();

  return (
    <View style={styles.searchBox}>
      <Icon name="search" color="onHeaderVariant" />
      <TextInput
        aria-label="Search AWB, name or address"
        placeholder="AWB, name, address"
        placeholderTextColor={colors.onHeaderVariant}
        cursorColor={colors.onHeader}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        numberOfLines={1}
        disableFullscreenUI
        style={styles.searchInput}
      />
      {query !== '' && (
        <IconButton
          variant="header"
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

export function RunSheetHeader({ type, tasks, filter, selection, isMapShown, onToggleMap, style }) {
  const styles = useRunSheetStyles();
  const { formatMoney } = useFormatters();
  const [isOrderDialogOpen, setIsOrderDialogOpen] = useState(false);
  const openTasks = tasks.filter(isOpenTask);
  const cashDueMinor = getCashDueMinor(openTasks);

  const selectionProps = {
    title: `${selection.tasks.length} selected`,
    subtitle: `Up to ${MAX_BULK_TASK_COUNT} at once`,
    leftAction: { icon: 'close', label: 'Cancel selection', onPress: selection.clear },
    rightAction: {
      icon: 'checkmark-done',
      label: 'Select all at this address',
      onPress: selection.selectSameAddress,
    },
  };
  const browsingProps = {
    title: TYPE_PRESENTATION[type].pluralLabel,
    subtitle: joinParts(
      `${openTasks.length} left`,
      cashDueMinor > 0 && `${formatMoney(cashDueMinor)} to collect`,
    ),
    rightAction: isMapShown
      ? { icon: 'list', label: 'List', onPress: onToggleMap }
      : { icon: 'map-outline', label: 'Map', onPress: onToggleMap },
  };

  return (
    <Header style={style} {...(selection.isActive ? selectionProps : browsingProps)}>
      <View style={styles.searchRow}>
        <SearchBox query={filter.query} onChange={filter.setQuery} />
        {!selection.isActive && openTasks.length > 0 && (
          <IconButton
            variant="header"
            icon="swap-vertical"
            label="Order my stops"
            onPress={() => setIsOrderDialogOpen(true)}
          />
        )}
      </View>
      {isOrderDialogOpen && <OrderStopsDialog onClose={() => setIsOrderDialogOpen(false)} />}
    </Header>
  );
}
