<script setup>
import { useMutation } from '@tanstack/vue-query';
import { ElButton } from 'element-plus';
import { ref } from 'vue';

import { unassignTasks } from '../../api/commands';
import { useFormatter } from '../../composables/useFormatter';
import { requestConfirmation, showErrorToast, showSuccessToast } from '../../utils/feedback';
import AssignDialog from './AssignDialog.vue';

const props = defineProps({
  taskIds: { type: Array, required: true },
  assignLabel: { type: String, default: 'Assign' },
  isUnassigned: Boolean,
});
const emit = defineEmits(['moved']);

const { formatCount } = useFormatter();
const isAssigning = ref(false);

function reportMove({ movedCount, skippedTaskIds }, actionText) {
  const skippedText = skippedTaskIds.length ? ` ${skippedTaskIds.length} already done.` : '';
  showSuccessToast(`${formatCount(movedCount, 'shipment')} ${actionText}.${skippedText}`);
  emit('moved');
}

const { mutate, isPending } = useMutation({
  mutationFn: () => unassignTasks(props.taskIds),
  onSuccess: (result) => reportMove(result, 'unassigned'),
  onError: showErrorToast,
});

async function confirmUnassignment() {
  const isConfirmed = await requestConfirmation({
    title: `Unassign ${formatCount(props.taskIds.length, 'shipment')}?`,
    message: 'Unassigned shipments leave the agent’s phone at its next sync.',
    confirmLabel: 'Unassign',
  });
  if (isConfirmed) mutate();
}
</script>

<template>
  <ElButton v-if="!isUnassigned" :loading="isPending" @click="confirmUnassignment"
    >Unassign</ElButton
  >
  <ElButton type="primary" @click="isAssigning = true">{{ assignLabel }}</ElButton>
  <AssignDialog
    v-if="isAssigning"
    :task-ids="taskIds"
    @assigned="reportMove($event, `assigned to ${$event.agent.name}`)"
    @close="isAssigning = false"
  />
</template>
