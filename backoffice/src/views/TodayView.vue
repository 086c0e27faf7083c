<script setup>
import { MapLocation, User } from '@element-plus/icons-vue';
import { ElTable, ElTableColumn } from 'element-plus';

import { useAgentStatuses, useHubSummary } from '../api/queries';
import BatteryLevel from '../components/BatteryLevel.vue';
import EmptyState from '../components/EmptyState.vue';
import LinkButton from '../components/LinkButton.vue';
import PersonCell from '../components/PersonCell.vue';
import PingAge from '../components/PingAge.vue';
import ProgressBar from '../components/ProgressBar.vue';
import QueryState from '../components/QueryState.vue';
import SearchInput from '../components/SearchInput.vue';
import TableCard from '../components/TableCard.vue';
import HubTotals from '../components/today/HubTotals.vue';
import { useFormatter } from '../composables/useFormatter';
import { useUrlFilters } from '../composables/useUrlFilters';
import { joinParts } from '../utils/text';

const { formatAge, formatMoney } = useFormatter();
const { filters, pageParams, isFiltered, clearFilters } = useUrlFilters(['search']);
const summary = useHubSummary();
const agents = useAgentStatuses(() => ({ ...filters, ...pageParams.value }));
</script>

<template>
  <QueryState v-slot="{ data }" :query="summary" is-framed>
    <HubTotals :summary="data" />
  </QueryState>

  <TableCard
    title="Agents"
    noun="agent"
    :query="agents"
    :is-filtered="isFiltered"
    @clear="clearFilters"
  >
    <template #actions>
      <SearchInput v-model="filters.search" label="Find an agent" />
    </template>
    <template #default="{ items }">
      <ElTable :data="items" row-key="id">
        <ElTableColumn v-slot="{ row }" label="Agent" min-width="195">
          <PersonCell
            :name="row.name"
            :detail="joinParts(row.employeeId, !row.active && 'Inactive')"
            :to="{ path: '/run-sheets', query: { agentId: row.id } }"
          />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Progress" min-width="250">
          <ProgressBar :counters="row.counters" />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Cash in hand" min-width="125" align="right">
          <span :class="Number(row.cashInHand) ? 'cash' : 'muted'">{{
            formatMoney(row.cashInHand)
          }}</span>
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Battery" min-width="145">
          <BatteryLevel :agent="row" />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Last ping" min-width="130">
          <PingAge :agent="row" />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Last sync" min-width="105">
          <span v-if="row.lastSyncAt">{{ formatAge(row.lastSyncAt) }}</span>
          <span v-else class="muted">Never</span>
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Map" width="76">
          <LinkButton
            :to="{ path: '/map', query: { agentId: row.id } }"
            :icon="MapLocation"
            :aria-label="`${row.name} on the map`"
            size="small"
          />
        </ElTableColumn>
      </ElTable>
    </template>
    <template #empty>
      <EmptyState
        :icon="User"
        tone="success"
        title="No agents yet"
        text="Create an account for each agent. Their progress shows here once they have shipments."
      >
        <LinkButton to="/agents" type="primary">Add agents</LinkButton>
      </EmptyState>
    </template>
  </TableCard>
</template>
