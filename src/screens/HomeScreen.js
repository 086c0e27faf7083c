import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ErrorState } from '../components/ErrorState';
import { StatusBarBackdrop } from '../components/Header';
import { DraftBanner, RejectedClaimsBanner, SessionBanner } from '../components/home/HomeBanners';
import { HomeHeader } from '../components/home/HomeHeader';
import { HomeMenu } from '../components/home/HomeMenu';
import { LocationBanner } from '../components/home/LocationBanner';
import { NextStopCard } from '../components/home/NextStopCard';
import { TaskTiles } from '../components/home/TaskTiles';
import { NoShipmentsState } from '../components/NoShipmentsState';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useWorkday } from '../hooks/useAgentQueries';
import { useSyncNow } from '../hooks/useSyncNow';
import { SCAN_BUTTON_CLEARANCE, SCAN_BUTTON_MARGIN, useHomeStyles } from '../styles/homeStyles';

function WorkdayOverview({ workday }) {
  const styles = useHomeStyles();
  const { tasks, hasDownloaded, draft, rejectedClaims, cashInHandMinor } = workday;

  return (
    <View style={styles.content}>
      <SessionBanner />
      <LocationBanner />
      {rejectedClaims.length > 0 && <RejectedClaimsBanner rejectedClaims={rejectedClaims} />}
      {draft && <DraftBanner draft={draft} />}
      {tasks.length > 0 ? (
        <NextStopCard tasks={tasks} />
      ) : (
        <Card style={styles.emptyCard}>
          <NoShipmentsState hasDownloaded={hasDownloaded} />
        </Card>
      )}
      <TaskTiles tasks={tasks} hasDownloaded={hasDownloaded} />
      <HomeMenu tasks={tasks} cashInHandMinor={cashInHandMinor} />
    </View>
  );
}

export function HomeScreen({ navigation }) {
  const styles = useHomeStyles();
  const insets = useSafeAreaInsets();
  const { data: workday, error, refetch } = useWorkday();
  const { syncNow, isSyncing } = useSyncNow();
  const areCountsKnown = workday && (workday.hasDownloaded || workday.tasks.length > 0);

  return (
    <Screen>
      <StatusBarBackdrop />
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + SCAN_BUTTON_CLEARANCE }}
        refreshControl={
          <RefreshControl
            refreshing={isSyncing}
            onRefresh={syncNow}
            progressViewOffset={insets.top}
          />
        }
      >
        <HomeHeader tasks={areCountsKnown ? workday.tasks : null} />
        {workday && <WorkdayOverview workday={workday} />}
        {!workday && (error ? <ErrorState onRetry={refetch} /> : <Skeleton />)}
      </ScrollView>
      <Button
        variant="accent"
        icon="barcode-outline"
        title="Scan"
        onPress={() => navigation.navigate('Scan')}
        style={[
          styles.scanButton,
          { right: insets.right + SCAN_BUTTON_MARGIN, bottom: insets.bottom + SCAN_BUTTON_MARGIN },
        ]}
      />
    </Screen>
  );
}
