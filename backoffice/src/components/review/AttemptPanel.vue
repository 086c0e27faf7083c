<script setup>
import { describeOutcome } from '../../utils/attemptText';
import PersonCell from '../PersonCell.vue';
import AttemptProof from '../proof/AttemptProof.vue';
import StatusChip from '../StatusChip.vue';

defineProps({
  attempt: { type: Object, required: true },
  taskType: { type: String, required: true },
});
</script>

<template>
  <section class="stack panel" :aria-label="`Attempt by ${attempt.agent.name}`">
    <header>
      <PersonCell :name="attempt.agent.name" :detail="attempt.agent.employeeId" />
      <StatusChip class="push-right" v-bind="describeOutcome(attempt, taskType)" />
      <StatusChip v-if="attempt.isApplied" label="Counts" tone="info" />
      <StatusChip v-else label="Does not count" />
    </header>
    <AttemptProof :attempt="attempt" :task-type="taskType" hides-flags />
  </section>
</template>

<style scoped>
.panel {
  gap: 12px;
  min-width: 0;
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
}

header {
  display: flex;
  align-items: center;
  gap: 6px;
}
</style>
