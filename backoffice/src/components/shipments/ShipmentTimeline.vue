<script setup>
import { Check, EditPen, Flag, Minus, Plus, Van } from '@element-plus/icons-vue';
import { computed } from 'vue';

import { useFormatter } from '../../composables/useFormatter';
import { TASK_FIELD_LABELS } from '../../constants/presentation';
import { describeOutcome } from '../../utils/attemptText';
import { joinParts } from '../../utils/text';
import IconBox from '../IconBox.vue';
import AttemptProof from '../proof/AttemptProof.vue';

const props = defineProps({ task: { type: Object, required: true } });
const { formatDate, formatDateTime } = useFormatter();

const describeChange = ({ field, oldValue, newValue }) =>
  `${TASK_FIELD_LABELS[field] ?? field}: ${oldValue || 'none'} → ${newValue || 'none'}`;

const ENTRY_DESCRIBERS = {
  CREATED: () => ({ label: 'Created', icon: Plus }),
  ASSIGNED: ({ agent, runSheetDate }) => ({
    label: `Assigned to ${agent.name} for ${formatDate(runSheetDate)}`,
    icon: Van,
    tone: 'info',
  }),
  UNASSIGNED: ({ agent }) => ({ label: `Taken off ${agent.name}’s run sheet`, icon: Minus }),
  EDITED: ({ changes }) => ({ label: 'Edited', icon: EditPen, notes: changes.map(describeChange) }),
  VERIFIED: () => ({ label: 'Verified', icon: Check, tone: 'tertiary' }),
  ATTEMPTED(_entry, attempt) {
    const outcome = describeOutcome(attempt, props.task.type);
    return attempt.isApplied
      ? { ...outcome, attempt }
      : { ...outcome, attempt, label: `${outcome.label} (does not count)`, tone: 'neutral' };
  },
  REVIEWED: (_entry, { agent, reviewDecision, reviewNote }) => ({
    label: `${agent.name}’s attempt ${reviewDecision === 'ACCEPT' ? 'accepted' : 'reviewed'}`,
    icon: Flag,
    tone: 'warning',
    notes: reviewNote ? [reviewNote] : [],
  }),
};

const entries = computed(() =>
  props.task.timeline
    .map((entry, index) => {
      const attempt = props.task.attempts.find(({ id }) => id === entry.attemptId);
      const byline = joinParts(formatDateTime(entry.at), entry.actor?.name);
      return { index, byline, ...ENTRY_DESCRIBERS[entry.type](entry, attempt) };
    })
    .reverse(),
);
</script>

<template>
  <ol aria-label="Timeline">
    <li v-for="entry in entries" :key="entry.index">
      <IconBox :icon="entry.icon" :tone="entry.tone" :size="32" />
      <div class="entry">
        <h3>{{ entry.label }}</h3>
        <p class="muted">{{ entry.byline }}</p>
        <p v-for="note in entry.notes" :key="note">{{ note }}</p>
        <AttemptProof
          v-if="entry.attempt"
          class="card"
          :attempt="entry.attempt"
          :task-type="task.type"
        />
      </div>
    </li>
  </ol>
</template>

<style scoped>
li {
  position: relative;
  display: flex;
  align-items: start;
  gap: 12px;
  padding-bottom: 16px;
}

li:not(:last-child)::before {
  position: absolute;
  inset: 36px auto 4px 15px;
  border-left: 2px solid var(--border);
  content: '';
}

.entry {
  flex: 1;
  min-width: 0;
  margin-top: -3px;
  overflow-wrap: anywhere;
}

h3 {
  font-weight: 600;
}

.card {
  margin-top: 8px;
  padding: 14px;
}
</style>
