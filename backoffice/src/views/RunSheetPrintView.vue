<script setup>
import { ArrowLeft, Printer } from '@element-plus/icons-vue';
import { ElButton } from 'element-plus';
import { computed } from 'vue';

import { useRunSheet } from '../api/queries';
import LinkButton from '../components/LinkButton.vue';
import QueryState from '../components/QueryState.vue';
import AwbBarcode from '../components/runSheets/AwbBarcode.vue';
import { useFormatter } from '../composables/useFormatter';
import { TASK_TYPES } from '../constants/presentation';
import { useSessionStore } from '../stores/session';
import { joinParts } from '../utils/text';

const props = defineProps({ runSheetId: { type: String, required: true } });

const { hub } = useSessionStore().user;
const { formatCount, formatFullDate, formatParcel, formatPayment } = useFormatter();
const query = useRunSheet(() => props.runSheetId);
const tasks = computed(() => query.data.tasks.filter(({ isOnSheet }) => isOnSheet));

const printPage = () => window.print();
</script>

<template>
  <QueryState v-slot="{ data: sheet }" :query="query" is-framed>
    <div class="row screen-only toolbar">
      <LinkButton :to="`/run-sheets/${sheet.id}`" :icon="ArrowLeft">Run sheet</LinkButton>
      <ElButton class="push-right" type="primary" :icon="Printer" @click="printPage"
        >Print</ElButton
      >
    </div>
    <article>
      <header>
        <h2>Run sheet · {{ sheet.agent.name }} ({{ sheet.agent.employeeId }})</h2>
        <p>
          {{ hub.name }} hub · {{ formatFullDate(sheet.date) }} ·
          {{ formatCount(tasks.length, 'shipment') }}
        </p>
      </header>
      <table>
        <thead>
          <tr>
            <th>No.</th>
            <th class="barcode">AWB</th>
            <th>Consignee</th>
            <th>Shipment</th>
            <th>Signature</th>
          </tr>
        </thead>
        <tbody>
          <tr v-for="(task, index) in tasks" :key="task.id">
            <td>{{ index + 1 }}</td>
            <td class="barcode">
              <AwbBarcode :awb="task.awb" />
              <strong>{{ task.awb }}</strong>
            </td>
            <td class="consignee">
              <strong>{{ joinParts(task.consigneeName, task.phone) }}</strong>
              <p>{{ task.address }}</p>
            </td>
            <td class="shipment">
              <strong>{{ TASK_TYPES[task.type].label }}</strong>
              <template v-if="task.consigneeName">
                <p>{{ formatPayment(task) }}</p>
                <p>{{ formatParcel(task) }}</p>
              </template>
            </td>
            <td class="signature" />
          </tr>
        </tbody>
      </table>
      <footer>
        <p>Agent’s signature</p>
        <p>Supervisor’s signature</p>
      </footer>
    </article>
  </QueryState>
</template>

<style scoped>
article {
  background: var(--paper);
  color: var(--ink);
  font-size: 12px;
  line-height: 16px;
}

@media screen {
  .toolbar,
  article {
    width: min(100%, 210mm);
    margin-inline: auto;
  }

  article {
    padding: 10mm;
    overflow-x: auto;
    box-shadow: 0 2px 12px var(--shadow);
  }
}

table {
  width: 100%;
  margin-top: 12px;
  border-collapse: collapse;
}

tr {
  break-inside: avoid;
}

th,
td {
  padding: 6px 4px;
  border-bottom: 1px solid var(--pin-stale);
  text-align: left;
  vertical-align: top;
}

.barcode {
  text-align: center;
}

.barcode svg {
  display: block;
  max-width: 100mm;
  height: auto;
  margin: 0 auto 2px;
}

.consignee {
  width: 100%;
  overflow-wrap: anywhere;
}

.shipment {
  white-space: nowrap;
}

.signature {
  min-width: 26mm;
  border-left: 1px solid var(--pin-stale);
}

footer {
  display: flex;
  gap: 20mm;
  padding-top: 16mm;
  break-inside: avoid;
}

footer p {
  flex: 1;
  padding-top: 4px;
  border-top: 1px solid;
}
</style>
