import { computed, reactive } from 'vue';

/** A set of ids that outlives paging and filtering. `getVisibleIds` lists the selectable rows. */
export function useSelection(getVisibleIds) {
  const ids = reactive(new Set());
  let anchorId;

  function setSelected(changedIds, isSelected) {
    changedIds.forEach((id) => (isSelected ? ids.add(id) : ids.delete(id)));
  }

  /** With `isRange`, also changes every row between `id` and the previously toggled one. */
  function toggleRow(id, isRange) {
    const visibleIds = getVisibleIds();
    const indexes = [visibleIds.indexOf(anchorId), visibleIds.indexOf(id)];
    const changedIds =
      isRange && indexes[0] >= 0
        ? visibleIds.slice(Math.min(...indexes), Math.max(...indexes) + 1)
        : [id];
    setSelected(changedIds, !ids.has(id));
    anchorId = id;
  }

  const selectedRowCount = computed(() => getVisibleIds().filter((id) => ids.has(id)).length);
  const areAllRowsSelected = computed(
    () => selectedRowCount.value > 0 && selectedRowCount.value === getVisibleIds().length,
  );

  return reactive({
    ids,
    isAnyRowSelected: computed(() => selectedRowCount.value > 0),
    areAllRowsSelected,
    toggleRow,
    toggleAllRows: () => setSelected(getVisibleIds(), !areAllRowsSelected.value),
  });
}
