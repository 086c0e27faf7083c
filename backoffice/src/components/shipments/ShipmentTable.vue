<script setup>
import { useKeyModifier } from '@vueuse/core';
import { ElCheckbox, ElTable, ElTableColumn } from 'element-plus';

import { useFormatter } from '../../composables/useFormatter';
import { TASK_STATUSES } from '../../constants/presentation';
import StatusChip from '../StatusChip.vue';
import TwoLineCell from '../TwoLineCell.vue';
import ShipmentColumns from './ShipmentColumns.vue';

defineProps({
  tasks: { type: Array, required: true },
  /** A result of `useSelection`. */
  selection: { type: Object, required: true },
});

const { formatDate } = useFormatter();
const isShiftPressed = useKeyModifier('Shift');
</script>

<template>
  <ElTable :data="tasks" row-key="id">
    <ElTableColumn width="50">
      <template #header>
        <ElCheckbox
          :model-value="selection.areAllRowsSelected"
          :indeterminate="selection.isAnyRowSelected && !selection.areAllRowsSelected"
          aria-label="Select all on this page"
          @change="selection.toggleAllRows()"
        />
      </template>
      <template #default="{ row }">
        <ElCheckbox
          v-if="row.canAssign"
          :model-value="selection.ids.has(row.id)"
          :aria-label="`Select ${row.awb}`"
          @change="selection.toggleRow(row.id, isShiftPressed)"
        />
      </template>
    </ElTableColumn>
    <ShipmentColumns />
    <ElTableColumn v-slot="{ row }" label="Agent" min-width="160">
      <TwoLineCell v-if="row.agent" :text="row.agent.name" :detail="formatDate(row.runSheetDate)" />
      <span v-else class="muted">Unassigned</span>
    </ElTableColumn>
    <ElTableColumn prop="attemptCount" label="Attempts" width="100" align="center" />
    <ElTableColumn v-slot="{ row }" label="Status" width="130">
      <StatusChip v-bind="TASK_STATUSES[row.status]" />
    </ElTableColumn>
  </ElTable>
</template>
