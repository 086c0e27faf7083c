<script setup>
import { reactive } from 'vue';

import { assignTasks } from '../../api/commands';
import { useFormatter } from '../../composables/useFormatter';
import AgentSelect from '../AgentSelect.vue';
import DateInput from '../DateInput.vue';
import FormDialog from '../FormDialog.vue';
import FormField from '../FormField.vue';

const props = defineProps({ taskIds: { type: Array, required: true } });
const emit = defineEmits(['assigned', 'close']);

const { today, formatCount } = useFormatter();
const values = reactive({ agentId: undefined, date: today.value });

async function saveAssignment() {
  emit('assigned', await assignTasks({ ...values, taskIds: props.taskIds }));
}
</script>

<template>
  <FormDialog
    :title="`Assign ${formatCount(taskIds.length, 'shipment')}`"
    submit-label="Assign"
    :values="values"
    :save="saveAssignment"
    @close="emit('close')"
  >
    <FormField name="agentId" label="Agent" is-required>
      <AgentSelect v-model="values.agentId" placeholder="Name or employee ID" is-active-only />
    </FormField>
    <FormField
      name="date"
      label="Run sheet date"
      hint="Shipments leave their current run sheet, and failed ones become pending."
      is-required
    >
      <DateInput v-model="values.date" :clearable="false" />
    </FormField>
  </FormDialog>
</template>
