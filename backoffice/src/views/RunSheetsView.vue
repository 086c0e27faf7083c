<script setup>
import { Tickets } from '@element-plus/icons-vue';
import { ElButton } from 'element-plus';
import { computed } from 'vue';

import { fetchDayResults } from '../api/files';
import { useRunSheets } from '../api/queries';
import AgentSelect from '../components/AgentSelect.vue';
import DateInput from '../components/DateInput.vue';
import DownloadButton from '../components/DownloadButton.vue';
import EmptyState from '../components/EmptyState.vue';
import FilterCard from '../components/FilterCard.vue';
import LinkButton from '../components/LinkButton.vue';
import OptionSelect from '../components/OptionSelect.vue';
import RunSheetTable from '../components/runSheets/RunSheetTable.vue';
import TableCard from '../components/TableCard.vue';
import { useFormatter } from '../composables/useFormatter';
import { useUrlFilters } from '../composables/useUrlFilters';
import { SHEET_STATUSES } from '../constants/presentation';

const { today, formatDate } = useFormatter();
const { filters, pageParams, isFiltered, clearFilters } = useUrlFilters([
  'date',
  'agentId',
  'status',
]);
const sheets = useRunSheets(() => ({ ...filters, ...pageParams.value }));
const exportDate = computed(() => filters.date ?? today.value);
</script>

<template>
  <FilterCard :is-filtered="isFiltered" @clear="clearFilters">
    <DateInput v-model="filters.date" aria-label="Date" placeholder="Any date" />
    <AgentSelect v-model="filters.agentId" aria-label="Agent" placeholder="Any agent" clearable />
    <OptionSelect
      v-model="filters.status"
      :options="SHEET_STATUSES"
      aria-label="Status"
      placeholder="Any status"
      clearable
    />
    <ElButton v-if="filters.date !== today" text @click="filters.date = today">Today only</ElButton>
  </FilterCard>

  <TableCard
    title="Run sheets"
    noun="run sheet"
    :query="sheets"
    :is-filtered="isFiltered"
    @clear="clearFilters"
  >
    <template #actions>
      <DownloadButton
        :fetch-file="() => fetchDayResults(exportDate)"
        :file-name="`results-${exportDate}.csv`"
      >
        Export {{ exportDate === today ? 'today' : formatDate(exportDate) }}
      </DownloadButton>
    </template>
    <template #default="{ items }"><RunSheetTable :sheets="items" /></template>
    <template #empty>
      <EmptyState
        :icon="Tickets"
        tone="info"
        title="No run sheets yet"
        text="An agent gets a run sheet when you assign them shipments."
      >
        <LinkButton to="/shipments?agentId=none">Assign shipments</LinkButton>
      </EmptyState>
    </template>
  </TableCard>
</template>
