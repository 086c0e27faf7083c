<script setup>
import MapPin from './MapPin.vue';

defineProps({ hasRoute: Boolean });

const AGENT_LABELS = { AGENT: 'Agent', STALE_AGENT: 'No recent ping' };
const STOP_LABELS = { PENDING: 'Pending', DONE: 'Done', FAILED: 'Failed' };
</script>

<template>
  <ul class="card row legend" aria-label="Legend">
    <li v-for="(label, kind) in { ...AGENT_LABELS, ...(hasRoute && STOP_LABELS) }" :key="kind">
      <MapPin :kind="kind" /> {{ label }}
    </li>
    <li v-if="hasRoute"><span class="path" /> Path</li>
  </ul>
</template>

<style scoped>
.legend {
  position: absolute;
  bottom: 12px;
  left: 12px;
  gap: 4px 12px;
  max-width: calc(100% - 180px);
  padding: 6px 12px;
  border-radius: 10px;
  font-size: 12px;
}

li {
  display: flex;
  align-items: center;
  gap: 4px;
}

.path {
  width: 18px;
  border-top: 3px solid var(--accent);
}
</style>
