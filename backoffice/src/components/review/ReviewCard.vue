<script setup>
import { Flag } from '@element-plus/icons-vue';
import { computed } from 'vue';

import { useFormatter } from '../../composables/useFormatter';
import { REVIEW_REASONS, TASK_TYPES } from '../../constants/presentation';
import { joinParts } from '../../utils/text';
import PaymentText from '../shipments/PaymentText.vue';
import ShipmentLink from '../shipments/ShipmentLink.vue';
import StatusChip from '../StatusChip.vue';
import AttemptPanel from './AttemptPanel.vue';
import ReviewDecisionForm from './ReviewDecisionForm.vue';

const props = defineProps({ review: { type: Object, required: true } });

const { formatDateTime } = useFormatter();
const task = computed(() => props.review.task);
const attempt = computed(() => props.review.attempt);
</script>

<template>
  <article class="card" :aria-label="review.awb">
    <header class="row padded">
      <div class="shipment">
        <h2>
          <ShipmentLink v-if="task" :task-id="task.id">{{ review.awb }}</ShipmentLink>
          <template v-else>{{ review.awb }}</template>
        </h2>
        <p class="muted truncate">
          {{
            joinParts(
              TASK_TYPES[review.taskType].label,
              task ? joinParts(task.consigneeName, task.address) : 'Belongs to another hub',
            )
          }}
        </p>
      </div>
      <PaymentText v-if="task?.consigneeName" :task="task" />
    </header>
    <ul class="reasons">
      <li v-for="reason in attempt.reviewReasons" :key="reason" class="row">
        <StatusChip :label="REVIEW_REASONS[reason].label" tone="warning" :icon="Flag" />
        {{ REVIEW_REASONS[reason].text }}
      </li>
    </ul>
    <div class="attempts">
      <AttemptPanel
        v-if="review.winningAttempt"
        :attempt="review.winningAttempt"
        :task-type="review.taskType"
      />
      <AttemptPanel :attempt="attempt" :task-type="review.taskType" />
    </div>
    <footer class="padded">
      <ReviewDecisionForm v-if="review.options.length" :review="review" />
      <template v-else>
        <strong>
          {{ attempt.reviewDecision === 'ACCEPT' ? 'Accepted' : 'Reviewed' }} by
          {{ attempt.reviewedBy.name }}
        </strong>
        {{ joinParts(`on ${formatDateTime(attempt.reviewedAt)}`, attempt.reviewNote) }}
      </template>
    </footer>
  </article>
</template>

<style scoped>
.shipment {
  flex: 1;
  min-width: 0;
}

.reasons {
  display: grid;
  gap: 6px;
  margin-top: -4px;
  padding: 0 20px;
}

.attempts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  gap: 12px;
  padding: 14px 20px 16px;
}

footer {
  padding-block: 12px;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;
}
</style>
