import { useMemo, useState } from 'react';

import { TaskStatus } from '../constants/enums';
import { createTaskSearch, isOpenTask } from '../domain/tasks';

const TABS = {
  PENDING: { label: 'Pending', includesTask: isOpenTask },
  DONE: { label: 'Done', includesTask: (task) => task.status === TaskStatus.DONE },
  FAILED: { label: 'Failed', includesTask: (task) => task.status === TaskStatus.FAILED },
  ALL: { label: 'All', includesTask: () => true },
};

/** Filters `tasks` by a search query and a status tab. The tabs' counts follow the query. */
export function useTaskFilter(tasks) {
  const [tabKey, setTabKey] = useState('PENDING');
  const [query, setQuery] = useState('');
  const searchTasks = useMemo(() => createTaskSearch(tasks), [tasks]);
  const matches = useMemo(() => searchTasks(query), [searchTasks, query]);
  const visibleTasks = useMemo(() => matches.filter(TABS[tabKey].includesTask), [matches, tabKey]);
  const tabs = Object.entries(TABS).map(([key, { label, includesTask }]) => ({
    key,
    title: key === 'ALL' ? label : `${label} ${matches.filter(includesTask).length}`,
  }));

  return {
    tasks: visibleTasks,
    matchCount: matches.length,
    tabs,
    tabKey,
    setTabKey,
    query,
    setQuery,
  };
}
