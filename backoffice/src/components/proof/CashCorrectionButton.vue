<script setup>
import { useMutation } from '@tanstack/vue-query';
import { ElButton } from 'element-plus';

import { setCashVoided } from '../../api/commands';
import { showErrorToast, showSuccessToast } from '../../utils/feedback';

const props = defineProps({ attempt: { type: Object, required: true } });

const { mutate, isPending } = useMutation({
  mutationFn: () => setCashVoided(props.attempt.id, !props.attempt.isCashVoided),
  onSuccess: ({ agent, isCashVoided }) =>
    showSuccessToast(`${agent.name} ${isCashVoided ? 'no longer owes' : 'again owes'} this cash.`),
  onError: showErrorToast,
});
</script>

<template>
  <ElButton size="small" :loading="isPending" @click="mutate()">
    {{ attempt.isCashVoided ? 'Restore cash' : 'Void cash' }}
  </ElButton>
</template>
