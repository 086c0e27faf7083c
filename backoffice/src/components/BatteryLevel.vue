<script setup>
defineProps({ agent: { type: Object, required: true } });
</script>

<template>
  <span
    v-if="Number.isFinite(agent.lastPing?.batteryPct)"
    class="battery"
    :class="{ 'tone-error low': agent.isBatteryLow }"
  >
    <svg width="22" height="12" viewBox="0 0 22 12" fill="currentColor" aria-hidden="true">
      <rect x="0.5" y="0.5" width="19" height="11" rx="3" fill="none" stroke="currentColor" />
      <rect x="2" y="2" :width="0.16 * agent.lastPing.batteryPct" height="8" rx="1.5" />
      <rect x="20.5" y="4" width="1.5" height="4" rx="0.75" />
    </svg>
    {{ agent.lastPing.batteryPct }}%
    <template v-if="agent.isBatteryLow">low</template>
    <span v-else-if="agent.lastPing.charging" class="muted">charging</span>
  </span>
  <span v-else class="muted">–</span>
</template>

<style scoped>
.battery {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

svg {
  flex: none;
  opacity: 0.75;
}

.low {
  margin-left: -8px;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 600;
}
</style>
