<script setup>
import { useMutation } from '@tanstack/vue-query';
import { ElButton, ElCheckbox, ElInput } from 'element-plus';
import { computed, ref } from 'vue';

import { settleReview } from '../../api/commands';
import { showErrorToast, showSuccessToast } from '../../utils/feedback';

const props = defineProps({ review: { type: Object, required: true } });

const note = ref('');
// Off by default: two agents may both have taken cash, and each must then hand it in.
const voidCash = ref(false);
const hasVoidableCash = computed(() => props.review.options.some((option) => option.voidableCash));

const { mutate, isPending, isSuccess } = useMutation({
  mutationFn: ({ decision, voidableCash }) =>
    settleReview(props.review.attempt.id, {
      decision,
      note: note.value,
      voidCash: voidCash.value && Boolean(voidableCash),
    }),
  onSuccess: ({ awb }) => showSuccessToast(`${awb} settled.`),
  onError: showErrorToast,
});

function getOptionLabel({ decision }) {
  const { attempt, winningAttempt } = props.review;
  const isSameAgent = winningAttempt?.agentId === attempt.agentId;
  if (decision === 'ACCEPT')
    return `Accept ${isSameAgent ? 'the second' : `${attempt.agent.name}’s`}`;
  if (winningAttempt) return `Keep ${isSameAgent ? 'the first' : `${winningAttempt.agent.name}’s`}`;
  return attempt.isApplied ? 'Mark as reviewed' : 'Leave the shipment as it is';
}
</script>

<template>
  <div class="row">
    <div class="note">
      <ElInput v-model="note" aria-label="Note" placeholder="Note (optional)" maxlength="500" />
    </div>
    <ElCheckbox v-if="hasVoidableCash" v-model="voidCash">Void the duplicate’s cash</ElCheckbox>
    <ElButton
      v-for="option in review.options"
      :key="option.decision"
      :type="option.decision === 'KEEP' ? 'primary' : 'default'"
      :disabled="isPending || isSuccess"
      @click="mutate(option)"
    >
      {{ getOptionLabel(option) }}
    </ElButton>
  </div>
</template>

<style scoped>
.note {
  flex: 1 1 200px;
}

.el-checkbox {
  margin: 0 8px;
}
</style>
