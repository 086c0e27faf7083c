<script setup>
import { ElTable, ElTableColumn } from 'element-plus';

import { useFormatter } from '../../composables/useFormatter';
import { TASK_TYPES } from '../../constants/presentation';
import { joinParts } from '../../utils/text';
import PaymentText from '../shipments/PaymentText.vue';
import StatusChip from '../StatusChip.vue';
import TwoLineCell from '../TwoLineCell.vue';

const ACTIONS = {
  CREATE: { label: 'New', tone: 'success' },
  UPDATE: { label: 'Update', tone: 'info' },
  SKIP: { label: 'Unchanged' },
};

const { formatDate, formatParcel } = useFormatter();
</script>

<template>
  <ElTable :scrollbar-tabindex="0">
    <ElTableColumn prop="rowNumber" label="Row" width="70" />
    <ElTableColumn v-slot="{ row }" label="AWB" min-width="145">
      <TwoLineCell :text="row.awb" :detail="TASK_TYPES[row.type]?.label" />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Consignee" min-width="155">
      <TwoLineCell :text="row.consigneeName" :detail="row.phone" />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Address" min-width="220">
      <TwoLineCell
        :text="row.address"
        :detail="joinParts(row.lat?.toString(), row.lng?.toString())"
      />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Payment" min-width="150">
      <TwoLineCell :detail="formatParcel(row)"><PaymentText :task="row" /></TwoLineCell>
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Agent" min-width="130">
      <TwoLineCell :text="row.agentName ?? '–'" :detail="row.date && formatDate(row.date)" />
    </ElTableColumn>
    <ElTableColumn v-slot="{ row }" label="Result" width="120">
      <StatusChip v-bind="ACTIONS[row.action]" />
    </ElTableColumn>
  </ElTable>
</template>
