<script setup>
import { Box, Plus } from '@element-plus/icons-vue';
import { ElButton, ElOption } from 'element-plus';
import { ref } from 'vue';

import { useTasks } from '../api/queries';
import AgentSelect from '../components/AgentSelect.vue';
import DateInput from '../components/DateInput.vue';
import EmptyState from '../components/EmptyState.vue';
import FilterCard from '../components/FilterCard.vue';
import LinkButton from '../components/LinkButton.vue';
import OptionSelect from '../components/OptionSelect.vue';
import SearchInput from '../components/SearchInput.vue';
import AssignmentActions from '../components/shipments/AssignmentActions.vue';
import ShipmentDialog from '../components/shipments/ShipmentDialog.vue';
import ShipmentTable from '../components/shipments/ShipmentTable.vue';
import TableCard from '../components/TableCard.vue';
import { useSelection } from '../composables/useSelection';
import { useUrlFilters } from '../composables/useUrlFilters';
import { TASK_STATUSES, TASK_TYPES } from '../constants/presentation';

const NO_AGENT = 'none';

const { filters, pageParams, isFiltered, clearFilters } = useUrlFilters([
  'search',
  'status',
  'type',
  'agentId',
  'date',
]);
const tasks = useTasks(() => ({
  ...filters,
  ...pageParams.value,
  ...(filters.agentId === NO_AGENT && { agentId: undefined, unassigned: true }),
}));
const selection = useSelection(
  () => tasks.data?.items.filter(({ canAssign }) => canAssign).map(({ id }) => id) ?? [],
);
const isCreating = ref(false);
</script>

<template>
  <FilterCard :is-filtered="isFiltered" @clear="clearFilters">
    <SearchInput v-model="filters.search" label="AWB, name, phone or address" />
    <OptionSelect
      v-model="filters.status"
      :options="TASK_STATUSES"
      aria-label="Status"
      placeholder="Any status"
      clearable
    />
    <OptionSelect
      v-model="filters.type"
      :options="TASK_TYPES"
      aria-label="Type"
      placeholder="Any type"
      clearable
    />
    <AgentSelect v-model="filters.agentId" aria-label="Agent" placeholder="Any agent" clearable>
      <ElOption :value="NO_AGENT" label="Unassigned" />
    </AgentSelect>
    <DateInput v-model="filters.date" aria-label="Run sheet date" placeholder="Any date" />
  </FilterCard>

  <TableCard
    title="Shipments"
    noun="shipment"
    :query="tasks"
    :is-filtered="isFiltered"
    @clear="clearFilters"
  >
    <template #actions>
      <template v-if="selection.ids.size">
        <strong role="status">{{ selection.ids.size }} selected</strong>
        <ElButton text @click="selection.ids.clear()">Deselect</ElButton>
        <AssignmentActions :task-ids="[...selection.ids]" @moved="selection.ids.clear()" />
      </template>
      <ElButton v-else type="primary" :icon="Plus" @click="isCreating = true"
        >New shipment</ElButton
      >
    </template>
    <template #default="{ items }">
      <ShipmentTable :tasks="items" :selection="selection" />
    </template>
    <template #empty>
      <EmptyState
        :icon="Box"
        tone="info"
        title="No shipments yet"
        text="Import the day’s manifest, or add a single shipment."
      >
        <LinkButton to="/import">Import a manifest</LinkButton>
      </EmptyState>
    </template>
  </TableCard>
  <ShipmentDialog v-if="isCreating" @close="isCreating = false" />
</template>
