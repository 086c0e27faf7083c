import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionBar } from '../components/ActionBar';
import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { CashPanel } from '../components/CashPanel';
import { StatusChip } from '../components/Chip';
import { FactsCard } from '../components/FactsCard';
import { Header } from '../components/Header';
import { ItemCard } from '../components/ItemCard';
import { LoadingScreen } from '../components/LoadingScreen';
import { Screen } from '../components/Screen';
import { SectionedList } from '../components/SectionedList';
import { TYPE_PRESENTATION } from '../constants/taskPresentation';
import { useDaySummary } from '../hooks/useAgentQueries';
import { useDuty } from '../hooks/useDuty';
import { useFormatters } from '../hooks/useFormatters';
import { useSyncStatus } from '../hooks/useStatus';
import { useDaySummaryStyles } from '../styles/daySummaryStyles';
import { formatCount, joinParts } from '../utils/text';

function CashEntryCard({ attempt }) {
  const { formatMoney, formatRecentTime } = useFormatters();

  return (
    <ItemCard
      accessible
      icon="cash-outline"
      tone="warning"
      title={attempt.awb}
      subtitle={joinParts(attempt.consigneeName, formatRecentTime(attempt.capturedAt))}
      trailing={<AppText variant="title">{formatMoney(attempt.codCollectedMinor)}</AppText>}
    />
  );
}

function renderParcel({ item: task }) {
  const { icon, tone } = TYPE_PRESENTATION[task.type];

  return (
    <ItemCard
      accessible
      icon={icon}
      tone={tone}
      title={task.awb}
      subtitle={joinParts(task.consigneeName, formatCount(task.pieces, 'piece'))}
      trailing={<StatusChip status={task.status} />}
    />
  );
}

function getSections({ cashEntries, parcelsToReturn, pickupsCollected }) {
  return [
    {
      title: 'Cash by shipment',
      data: cashEntries,
      emptyText: 'You have not collected any cash.',
      renderItem: ({ item }) => <CashEntryCard attempt={item} />,
    },
    {
      title: 'Parcels to return',
      data: parcelsToReturn,
      emptyText: 'You have no parcels to take back.',
      renderItem: renderParcel,
    },
    {
      title: 'Pickups collected',
      data: pickupsCollected,
      emptyText: 'You have not collected any pickups.',
      renderItem: renderParcel,
    },
  ];
}

function Overview({ summary }) {
  const styles = useDaySummaryStyles();
  const navigation = useNavigation();
  const { pendingCount, rejectedCount } = useSyncStatus();
  const unsentCount = pendingCount + rejectedCount;

  return (
    <View style={styles.overview}>
      <CashPanel title="Cash to hand over" amountMinor={summary.cashTotalMinor} />
      <FactsCard
        facts={{
          'Parcels to return': summary.parcelsToReturn.length,
          'Pickups collected': summary.pickupsCollected.length,
        }}
      />
      {unsentCount > 0 ? (
        <Banner
          tone="info"
          icon="cloud-upload-outline"
          title={`${formatCount(unsentCount, 'item')} not sent yet`}
          message="Your hub sees the same totals once everything is sent."
          actions={[{ title: 'Open sync queue', onPress: () => navigation.navigate('SyncQueue') }]}
        />
      ) : (
        <Banner tone="success" icon="cloud-done-outline" title="Everything is sent" />
      )}
    </View>
  );
}

export function DaySummaryScreen() {
  const { formatDate, getToday } = useFormatters();
  const { isOnDuty, toggleDuty } = useDuty();
  const summaryQuery = useDaySummary();
  const summary = summaryQuery.data;

  if (!summary) {
    return <LoadingScreen title="Day summary" queries={[summaryQuery]} />;
  }

  return (
    <Screen>
      <Header title="Day summary" subtitle={formatDate(getToday())} />

      <SectionedList
        sections={getSections(summary)}
        ListHeaderComponent={<Overview summary={summary} />}
      />

      <ActionBar>
        <Button
          variant={isOnDuty ? 'primary' : 'secondary'}
          icon={isOnDuty ? 'moon-outline' : 'radio-outline'}
          title={isOnDuty ? 'End duty' : 'Start duty'}
          onPress={toggleDuty}
        />
      </ActionBar>
    </Screen>
  );
}
