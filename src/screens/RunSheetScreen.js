import { useMemo } from 'react';

import { Header } from '../components/Header';
import { LoadingScreen } from '../components/LoadingScreen';
import { NoShipmentsState } from '../components/NoShipmentsState';
import { RunSheetBrowser } from '../components/runSheet/RunSheetBrowser';
import { Screen } from '../components/Screen';
import { TYPE_PRESENTATION } from '../constants/taskPresentation';
import { useWorkday } from '../hooks/useAgentQueries';
import { useFormatters } from '../hooks/useFormatters';

export function RunSheetScreen({ route }) {
  const { type } = route.params;
  const { formatDate, getToday } = useFormatters();
  const workdayQuery = useWorkday();
  const workday = workdayQuery.data;
  const tasks = useMemo(() => workday?.tasks.filter((task) => task.type === type), [workday, type]);
  const { pluralLabel } = TYPE_PRESENTATION[type];

  if (!workday) {
    return <LoadingScreen title={pluralLabel} queries={[workdayQuery]} />;
  }

  if (tasks.length > 0) {
    return (
      <Screen>
        <RunSheetBrowser type={type} tasks={tasks} hasStopOrder={workday.hasStopOrder} />
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title={pluralLabel} subtitle={formatDate(getToday())} />

      <NoShipmentsState
        hasDownloaded={workday.hasDownloaded}
        missingWork={workday.tasks.length > 0 ? pluralLabel.toLowerCase() : undefined}
      />
    </Screen>
  );
}
