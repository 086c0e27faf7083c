<script setup>
import { Check, Lock, Plus } from '@element-plus/icons-vue';
import { ElButton, ElTable, ElTableColumn } from 'element-plus';
import { ref } from 'vue';

import { useUsers } from '../api/queries';
import UserActions from '../components/accounts/UserActions.vue';
import UserDialog from '../components/accounts/UserDialog.vue';
import FilterCard from '../components/FilterCard.vue';
import OptionSelect from '../components/OptionSelect.vue';
import PersonCell from '../components/PersonCell.vue';
import SearchInput from '../components/SearchInput.vue';
import StatusChip from '../components/StatusChip.vue';
import TableCard from '../components/TableCard.vue';
import TwoLineCell from '../components/TwoLineCell.vue';
import { useFormatter } from '../composables/useFormatter';
import { useUrlFilters } from '../composables/useUrlFilters';
import { ROLES } from '../constants/presentation';

const ACCOUNT_STATUSES = {
  true: { label: 'Active', tone: 'success', icon: Check },
  false: { label: 'Inactive', icon: Lock },
};

const { formatAge } = useFormatter();
const { filters, pageParams, isFiltered, clearFilters } = useUrlFilters([
  'search',
  'role',
  'active',
]);
const users = useUsers(() => ({ ...filters, ...pageParams.value }));
const isCreating = ref(false);
</script>

<template>
  <FilterCard :is-filtered="isFiltered" @clear="clearFilters">
    <SearchInput v-model="filters.search" label="Name or employee ID" />
    <OptionSelect
      v-model="filters.role"
      :options="ROLES"
      aria-label="Role"
      placeholder="Any role"
      clearable
    />
    <OptionSelect
      v-model="filters.active"
      :options="ACCOUNT_STATUSES"
      aria-label="Status"
      placeholder="Any status"
      clearable
    />
  </FilterCard>

  <!-- No empty state: the list always holds the supervisor's own account. -->
  <TableCard
    title="Accounts"
    noun="account"
    :query="users"
    :is-filtered="isFiltered"
    @clear="clearFilters"
  >
    <template #actions>
      <ElButton type="primary" :icon="Plus" @click="isCreating = true">New account</ElButton>
    </template>
    <template #default="{ items }">
      <ElTable :data="items" row-key="id">
        <ElTableColumn v-slot="{ row }" label="Name" min-width="210">
          <PersonCell :name="row.name" :detail="row.employeeId" />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Role" min-width="160">
          <TwoLineCell :text="ROLES[row.role]?.label" :detail="row.email" />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Status" min-width="110">
          <StatusChip v-bind="ACCOUNT_STATUSES[row.active]" />
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Open sheets" min-width="110">
          <RouterLink
            v-if="row.openSheetCount"
            :to="{ path: '/run-sheets', query: { agentId: row.id, status: 'OPEN' } }"
          >
            {{ row.openSheetCount }} open
          </RouterLink>
          <span v-else class="muted">–</span>
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Last sync" min-width="110">
          {{ row.lastSyncAt ? formatAge(row.lastSyncAt) : '–' }}
        </ElTableColumn>
        <ElTableColumn v-slot="{ row }" label="Actions" width="312">
          <UserActions :user="row" />
        </ElTableColumn>
      </ElTable>
    </template>
  </TableCard>
  <UserDialog v-if="isCreating" @close="isCreating = false" />
</template>
