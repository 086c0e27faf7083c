<script setup>
import { Flag } from '@element-plus/icons-vue';
import { computed } from 'vue';

import { useFormatter } from '../../composables/useFormatter';
import { RELATION_LABELS, REVIEW_REASONS, TASK_TYPES } from '../../constants/presentation';
import { joinParts } from '../../utils/text';
import FactList from '../FactList.vue';
import StatusChip from '../StatusChip.vue';
import CashCorrectionButton from './CashCorrectionButton.vue';
import ProofImage from './ProofImage.vue';

const props = defineProps({
  attempt: { type: Object, required: true },
  taskType: { type: String, required: true },
  hidesFlags: Boolean,
});

const { formatDate, formatDateTime, formatDistance, formatMoney } = useFormatter();

function describeLocation({ lat, lng, distanceM, accuracyM }) {
  if (lat === null) return 'Not recorded';
  return joinParts(
    distanceM === null
      ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
      : `${formatDistance(distanceM)} from the address`,
    accuracyM && `±${formatDistance(accuracyM)}`,
  );
}

const isAwaitingReview = computed(
  () => props.attempt.reviewReasons.length > 0 && !props.attempt.isReviewed,
);

const facts = computed(() => {
  const { attempt, taskType } = props;
  return {
    [TASK_TYPES[taskType].personLabel]: joinParts(
      attempt.receiverName,
      RELATION_LABELS[attempt.relation],
    ),
    Reason: attempt.reasonLabel,
    Remark: attempt.remark,
    'Try again on': attempt.reattemptDate && formatDate(attempt.reattemptDate),
    Cash:
      attempt.codCollected &&
      joinParts(formatMoney(attempt.codCollected), attempt.isCashVoided && 'voided'),
    'Saved on phone': formatDateTime(attempt.capturedAt),
    Location: describeLocation(attempt),
    'Bulk delivery': attempt.bulkGroupId && 'One signature for several shipments',
  };
});
</script>

<template>
  <div class="stack proof">
    <div v-if="attempt.reviewReasons.length && !hidesFlags" class="row">
      <StatusChip
        v-for="reason in attempt.reviewReasons"
        :key="reason"
        :label="REVIEW_REASONS[reason].label"
        :title="REVIEW_REASONS[reason].text"
        :tone="attempt.isReviewed ? 'neutral' : 'warning'"
        :icon="Flag"
      />
    </div>
    <FactList :facts="facts" />
    <div v-if="attempt.media.length" class="row">
      <ProofImage v-for="media in attempt.media" :key="media.id" :media="media" />
    </div>
    <div v-if="attempt.isCashVoided || (attempt.canVoidCash && !isAwaitingReview)">
      <CashCorrectionButton :attempt="attempt" />
    </div>
  </div>
</template>

<style scoped>
.proof {
  gap: 12px;
}
</style>
