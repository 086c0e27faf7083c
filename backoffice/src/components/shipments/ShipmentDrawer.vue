<script setup>
import { ElButton, ElDrawer } from 'element-plus';
import { computed, ref } from 'vue';
import { useRoute, useRouter } from 'vue-router';

import { fetchProofOfDelivery } from '../../api/files';
import { useTask } from '../../api/queries';
import { useFocusReturn } from '../../composables/useFocusReturn';
import { useFormatter } from '../../composables/useFormatter';
import { TASK_STATUSES, TASK_TYPES } from '../../constants/presentation';
import { joinParts } from '../../utils/text';
import DownloadButton from '../DownloadButton.vue';
import FactList from '../FactList.vue';
import QueryState from '../QueryState.vue';
import StatusChip from '../StatusChip.vue';
import AssignmentActions from './AssignmentActions.vue';
import ShipmentDialog from './ShipmentDialog.vue';
import ShipmentTimeline from './ShipmentTimeline.vue';

const props = defineProps({ taskId: { type: String, required: true } });

const route = useRoute();
const router = useRouter();
const { formatDate, formatParcel, formatPayment } = useFormatter();
const query = useTask(() => props.taskId);
const task = computed(() => query.data);
const isEditing = ref(false);

useFocusReturn();

const facts = computed(() => {
  const { type, consigneeName, phone, address, agent, runSheetDate, isVerified } = task.value;
  return {
    Type: TASK_TYPES[type].label,
    Consignee: consigneeName || 'Details not entered yet',
    Phone: phone,
    Address: address,
    Parcel: isVerified && formatParcel(task.value),
    Payment: isVerified && formatPayment(task.value),
    Agent: agent ? joinParts(agent.name, agent.employeeId, formatDate(runSheetDate)) : 'Unassigned',
  };
});

const closeDrawer = () => router.replace({ query: { ...route.query, shipment: undefined } });
</script>

<template>
  <ElDrawer
    model-value
    class="shipment-drawer"
    size="min(600px, 100%)"
    :before-close="closeDrawer"
    append-to-body
  >
    <template #header="{ titleId }">
      <div class="row">
        <h2 :id="titleId" class="awb">{{ task?.awb ?? 'Shipment' }}</h2>
        <StatusChip v-if="task" v-bind="TASK_STATUSES[task.status]" />
      </div>
    </template>
    <div class="stack">
      <QueryState :query="query">
        <FactList :facts="facts" />
        <h2 class="timeline-title">Timeline</h2>
        <ShipmentTimeline :task="task" />
      </QueryState>
    </div>
    <template v-if="task" #footer>
      <div class="row">
        <ElButton v-if="task.canEdit" @click="isEditing = true">
          {{ task.isVerified ? 'Edit' : 'Verify' }}
        </ElButton>
        <div class="row push-right">
          <AssignmentActions
            v-if="task.canAssign"
            :task-ids="[task.id]"
            :is-unassigned="!task.agent"
            :assign-label="task.agent ? 'Reassign' : 'Assign'"
          />
          <DownloadButton
            v-if="task.status === 'DONE'"
            type="primary"
            :fetch-file="() => fetchProofOfDelivery(task.id)"
            :file-name="`proof-${task.awb}.pdf`"
          >
            Proof as PDF
          </DownloadButton>
        </div>
      </div>
      <ShipmentDialog v-if="isEditing" :task="task" @close="isEditing = false" />
    </template>
  </ElDrawer>
</template>

<style scoped>
.awb {
  color: var(--text);
  font-size: 22px;
  overflow-wrap: anywhere;
}

.timeline-title {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
</style>

<style>
.shipment-drawer :is(.el-drawer__header, .el-drawer__footer) {
  margin: 0;
  padding: 16px 20px;
  box-shadow: 0 0 0 1px var(--border);
}
</style>
