import { EmptyState } from '../EmptyState';

const EMPTY_TABS = {
  PENDING: {
    icon: 'checkmark-done',
    title: 'All finished',
    message: 'Nothing is left in this list.',
  },
  DONE: {
    icon: 'file-tray-outline',
    title: 'Nothing done yet',
    message: 'Shipments appear here once you save their proof.',
  },
  FAILED: {
    icon: 'thumbs-up-outline',
    title: 'No failed attempts',
    message: 'Shipments that you mark as failed appear here.',
  },
};

export function NoMatchesState({ filter }) {
  if (filter.query.trim() === '') {
    return <EmptyState {...EMPTY_TABS[filter.tabKey]} />;
  }

  const hasMatchInOtherTab = filter.matchCount > 0;

  return (
    <EmptyState
      icon="search"
      tone="info"
      title="No matching shipment"
      message={
        hasMatchInOtherTab ? 'There is a match in another tab.' : 'Check the AWB, name or address.'
      }
      action={
        hasMatchInOtherTab
          ? { title: 'Show all matches', onPress: () => filter.setTabKey('ALL') }
          : { title: 'Show the list', onPress: () => filter.setQuery('') }
      }
    />
  );
}
