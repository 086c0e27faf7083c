<script setup>
import { ElTableColumn } from 'element-plus';

import { TASK_TYPES } from '../../constants/presentation';
import TwoLineCell from '../TwoLineCell.vue';
import PaymentText from './PaymentText.vue';
import ShipmentLink from './ShipmentLink.vue';
</script>

<template>
  <ElTableColumn v-slot="{ row }" label="AWB" min-width="150">
    <TwoLineCell :text="row.awb" :detail="TASK_TYPES[row.type]?.label">
      <ShipmentLink :task-id="row.id">{{ row.awb }}</ShipmentLink>
    </TwoLineCell>
  </ElTableColumn>
  <ElTableColumn v-slot="{ row }" label="Consignee" min-width="280">
    <TwoLineCell :text="row.consigneeName || 'Details not entered yet'" :detail="row.address" />
  </ElTableColumn>
  <ElTableColumn v-slot="{ row }" label="Payment" min-width="125">
    <PaymentText v-if="row.consigneeName" :task="row" />
  </ElTableColumn>
</template>
