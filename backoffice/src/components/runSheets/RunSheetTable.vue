<script setup>
import { ElTable, ElTableColumn } from 'element-plus';

import { useFormatter } from '../../composables/useFormatter';
import { SHEET_SOURCE_LABELS, SHEET_STATUSES } from '../../constants/presentation';
import PersonCell from '../PersonCell.vue';
import ProgressBar from '../ProgressBar.vue';
import StatusChip from '../StatusChip.vue';
import TwoLineCell from '../TwoLineCell.vue';
import CashDifference from './CashDifference.vue';

defineProps({ sheets: { type: Array, required: true } });
const { formatDate, formatMoney } = useFormatter();
</script>

<template>
  <ElTable :data="sheets" row-key="id">
    <ElTableColumn v-slot="{ row }" label="Agent" min-width="200">
      <PersonCell
        v-if="row.agent"
        :name="row.agent.name"
        :detail="row.agent.employeeId"
        :to="`/run-sheets/${row.id}`"
      />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Date" min-width="120">
      <TwoLineCell
        v-if="row.date"
        :text="formatDate(row.date)"
        :detail="SHEET_SOURCE_LABELS[row.source]"
      />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Progress" min-width="240">
      <ProgressBar :counters="row.counters" />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Expected cash" min-width="165" align="right">
      <TwoLineCell :detail="Number(row.closing?.cashChange) ? 'Changed after closing' : ''">
        <strong>{{ formatMoney(row.expectedCash) }}</strong>
      </TwoLineCell>
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Cash count" min-width="145">
      <CashDifference v-if="row.closing" :amount="Number(row.closing.cashDifference)" />
      <span v-else class="muted">Not counted</span>
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Status" width="120">
      <StatusChip v-bind="SHEET_STATUSES[row.status]" />
    </ElTableColumn>
  </ElTable>
</template>
