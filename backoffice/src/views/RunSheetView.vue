<script setup>
import { ArrowLeft, MapLocation, Printer } from '@element-plus/icons-vue';
import { ElButton, ElTable, ElTableColumn } from 'element-plus';
import { ref } from 'vue';

import { useRunSheet } from '../api/queries';
import LinkButton from '../components/LinkButton.vue';
import PersonCell from '../components/PersonCell.vue';
import QueryState from '../components/QueryState.vue';
import CloseSheetDialog from '../components/runSheets/CloseSheetDialog.vue';
import SheetSummary from '../components/runSheets/SheetSummary.vue';
import ShipmentColumns from '../components/shipments/ShipmentColumns.vue';
import StatusChip from '../components/StatusChip.vue';
import TableCard from '../components/TableCard.vue';
import { useFormatter } from '../composables/useFormatter';
import { useUrlFilters } from '../composables/useUrlFilters';
import { SHEET_RESULTS, SHEET_SOURCE_LABELS, SHEET_STATUSES } from '../constants/presentation';
import { joinParts } from '../utils/text';

const props = defineProps({ runSheetId: { type: String, required: true } });

const { formatDate, formatMoney } = useFormatter();
const { pageParams } = useUrlFilters([]);
const query = useRunSheet(() => props.runSheetId);
const isClosing = ref(false);

function getTaskPage({ tasks }) {
  const { offset, limit } = pageParams.value;
  return { items: tasks.slice(offset, offset + limit), totalCount: tasks.length };
}

const describeCash = ({ amount, isCashVoided, isAfterClosing }) =>
  joinParts(formatMoney(amount), isCashVoided && 'voided', isAfterClosing && 'after closing');

const getCashItems = (sheet, task) => sheet.cashItems.filter(({ taskId }) => taskId === task.id);
</script>

<template>
  <QueryState v-slot="{ data: sheet }" :query="query" is-framed>
    <section class="card padded row">
      <LinkButton to="/run-sheets" :icon="ArrowLeft" aria-label="All run sheets" />
      <PersonCell
        class="agent"
        :name="sheet.agent.name"
        :detail="
          joinParts(
            sheet.agent.employeeId,
            formatDate(sheet.date),
            SHEET_SOURCE_LABELS[sheet.source],
          )
        "
      />
      <StatusChip v-bind="SHEET_STATUSES[sheet.status]" />
      <LinkButton
        class="push-right"
        :to="{ path: '/map', query: { agentId: sheet.agentId, date: sheet.date } }"
        :icon="MapLocation"
      >
        Route
      </LinkButton>
      <LinkButton :to="`/run-sheets/${sheet.id}/print`" :icon="Printer">Print</LinkButton>
      <ElButton v-if="!sheet.closing" type="primary" @click="isClosing = true"
        >Close sheet</ElButton
      >
    </section>

    <SheetSummary :sheet="sheet" />

    <TableCard title="Shipments" noun="shipment" :query="{ data: getTaskPage(sheet) }">
      <template #default="{ items }">
        <ElTable :data="items" row-key="id">
          <ShipmentColumns />
          <ElTableColumn v-slot="{ row }" label="Hand in" min-width="170">
            <div v-for="item in getCashItems(sheet, row)" :key="item.attemptId" class="cash">
              {{ describeCash(item) }}
            </div>
            <div v-if="row.isToReturn">Undelivered parcel</div>
            <div v-if="row.isCollected">Picked-up parcel</div>
          </ElTableColumn>
          <ElTableColumn v-slot="{ row }" label="Result" width="160">
            <StatusChip v-bind="SHEET_RESULTS[row.result]" />
          </ElTableColumn>
        </ElTable>
      </template>
      <template #empty><p class="padded muted">This run sheet has no shipments.</p></template>
    </TableCard>
    <CloseSheetDialog v-if="isClosing" :sheet="sheet" @close="isClosing = false" />
  </QueryState>
</template>

<style scoped>
.agent {
  max-width: 380px;
  margin: 0 4px 0 8px;
}
</style>
