<script setup>
import { joinParts } from '../utils/text';

defineProps({ counters: { type: Object, required: true } });
</script>

<template>
  <span v-if="counters.assigned" class="progress">
    <span class="counts">
      <span
        ><strong>{{ counters.done }}</strong> of {{ counters.assigned }} done</span
      >
      <span class="muted truncate">
        {{
          joinParts(
            counters.failed && `${counters.failed} failed`,
            counters.pending && `${counters.pending} left`,
          )
        }}
      </span>
    </span>
    <span class="track" aria-hidden="true">
      <span class="done" :style="{ width: `${(100 * counters.done) / counters.assigned}%` }" />
      <span class="failed" :style="{ width: `${(100 * counters.failed) / counters.assigned}%` }" />
    </span>
  </span>
  <span v-else class="muted">No shipments</span>
</template>

<style scoped>
.progress {
  display: block;
  max-width: 420px;
}

.counts {
  display: flex;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}

.track {
  display: flex;
  height: 6px;
  margin-top: 4px;
  overflow: hidden;
  border-radius: 3px;
  background: var(--border);
}

.done {
  background: var(--pin-done);
}

.failed {
  background: var(--pin-failed);
}
</style>
