<script setup>
import { ElInput } from 'element-plus';
import { reactive } from 'vue';

import { createTask, updateTask } from '../../api/commands';
import { TASK_FIELD_LABELS, TASK_TYPES } from '../../constants/presentation';
import { showSuccessToast } from '../../utils/feedback';
import FormDialog from '../FormDialog.vue';
import FormField from '../FormField.vue';
import MoneyInput from '../MoneyInput.vue';
import OptionSelect from '../OptionSelect.vue';

const MODES = {
  create: { title: 'New shipment', submitLabel: 'Add shipment', result: 'added' },
  edit: { title: 'Edit shipment', submitLabel: 'Save', result: 'saved' },
  verify: { title: 'Verify shipment', submitLabel: 'Verify', result: 'verified' },
};

const { task } = defineProps({ task: { type: Object, default: null } });

const mode = task ? MODES[task.isVerified ? 'edit' : 'verify'] : MODES.create;
const values = reactive({
  awb: task?.awb ?? '',
  type: task?.type ?? 'DELIVERY',
  consigneeName: task?.consigneeName ?? '',
  phone: task?.phone ?? '',
  address: task?.address ?? '',
  lat: String(task?.lat ?? ''),
  lng: String(task?.lng ?? ''),
  pieces: String(task?.pieces ?? 1),
  weightKg: String(task?.weightKg || ''),
  codAmount: task?.paymentMode === 'COD' ? task.codAmount : '',
});

const bindField = (name) => ({ name, label: TASK_FIELD_LABELS[name] });

async function saveTask() {
  const { awb, type, ...typedDetails } = values;
  const details = {
    ...typedDetails,
    lat: values.lat || null,
    lng: values.lng || null,
    weightKg: values.weightKg || 0,
    codAmount: values.codAmount || '0',
  };
  const saved = await (task ? updateTask(task.id, details) : createTask({ awb, type, ...details }));
  showSuccessToast(`${saved.awb} ${mode.result}.`);
}
</script>

<template>
  <FormDialog
    :title="mode.title"
    :submit-label="mode.submitLabel"
    :values="values"
    :save="saveTask"
    :width="580"
  >
    <div class="field-grid">
      <FormField name="awb" label="AWB" is-required>
        <ElInput v-model="values.awb" :disabled="Boolean(task)" />
      </FormField>
      <FormField name="type" label="Type">
        <OptionSelect v-model="values.type" :options="TASK_TYPES" :disabled="Boolean(task)" />
      </FormField>
    </div>
    <div class="field-grid">
      <FormField v-bind="bindField('consigneeName')" is-required>
        <ElInput v-model="values.consigneeName" />
      </FormField>
      <FormField v-bind="bindField('phone')">
        <ElInput v-model="values.phone" type="tel" placeholder="Optional" />
      </FormField>
    </div>
    <FormField v-bind="bindField('address')" is-required>
      <ElInput v-model="values.address" type="textarea" :rows="2" resize="none" />
    </FormField>
    <div class="field-grid">
      <FormField v-bind="bindField('lat')" :is-required="Boolean(values.lng)">
        <ElInput v-model.trim="values.lat" placeholder="Optional" />
      </FormField>
      <FormField v-bind="bindField('lng')" :is-required="Boolean(values.lat)">
        <ElInput v-model.trim="values.lng" placeholder="Optional" />
      </FormField>
    </div>
    <div class="field-grid">
      <FormField v-bind="bindField('pieces')" is-required>
        <ElInput v-model.trim="values.pieces" inputmode="numeric" />
      </FormField>
      <FormField v-bind="bindField('weightKg')">
        <ElInput v-model.trim="values.weightKg" inputmode="decimal" placeholder="Optional" />
      </FormField>
      <FormField v-bind="bindField('codAmount')">
        <MoneyInput v-model="values.codAmount" placeholder="Prepaid" />
      </FormField>
    </div>
  </FormDialog>
</template>
