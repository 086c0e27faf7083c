<script setup>
import { useMutation } from '@tanstack/vue-query';
import { ElButton, ElDialog, ElForm } from 'element-plus';
import { computed, provide, useTemplateRef } from 'vue';

import { getErrorMessage, getFieldErrors } from '../api/errors';
import { useFocusReturn } from '../composables/useFocusReturn';
import { requestConfirmation } from '../utils/feedback';
import NoticeBanner from './NoticeBanner.vue';

const props = defineProps({
  title: { type: String, required: true },
  description: { type: String, default: '' },
  submitLabel: { type: String, required: true },
  /** The form's reactive values, named as the API names them so that its errors find their field. */
  values: { type: Object, required: true },
  /** Sends the form. The dialog stays open, with the error, if the promise rejects. */
  save: { type: Function, required: true },
  width: { type: Number, default: 460 },
});
const emit = defineEmits(['close']);

const form = useTemplateRef('form');
const initialValuesJson = JSON.stringify(props.values);

const { mutate, error, isPending } = useMutation({
  mutationFn: () => props.save(),
  onSuccess: () => emit('close'),
});
const fieldErrors = computed(() => getFieldErrors(error.value));
const hasFieldError = computed(() =>
  Object.keys(fieldErrors.value).some((name) => form.value.getField(name)),
);

provide('fieldErrors', fieldErrors);
useFocusReturn();

function submitForm() {
  form.value.validate((isValid) => {
    if (isValid && !isPending.value) mutate();
  });
}

async function requestClose() {
  if (isPending.value) return;
  const canClose =
    JSON.stringify(props.values) === initialValuesJson ||
    (await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }));
  if (canClose) emit('close');
}

function focusFirstInput() {
  const formElement = form.value?.$el;
  // The user may have reached a field before the opening transition ended.
  if (formElement?.contains(document.activeElement)) return;
  formElement?.querySelector('input:enabled').focus();
}
</script>

<template>
  <ElDialog
    model-value
    :title="title"
    :width="width"
    :before-close="requestClose"
    :close-on-click-modal="false"
    :show-close="false"
    align-center
    append-to-body
    @opened="focusFirstInput"
  >
    <p v-if="description" class="description">{{ description }}</p>
    <ElForm
      ref="form"
      :model="values"
      label-position="top"
      hide-required-asterisk
      scroll-to-error
      novalidate
      @submit.prevent="submitForm"
    >
      <slot />
      <div class="stack">
        <NoticeBanner v-if="error && !hasFieldError" type="error" :title="getErrorMessage(error)" />
        <div class="row">
          <ElButton class="push-right" @click="requestClose">Cancel</ElButton>
          <ElButton type="primary" native-type="submit" :loading="isPending">
            {{ submitLabel }}
          </ElButton>
        </div>
      </div>
    </ElForm>
  </ElDialog>
</template>

<style scoped>
.description {
  margin: -8px 0 16px;
  color: var(--text-variant);
}
</style>
