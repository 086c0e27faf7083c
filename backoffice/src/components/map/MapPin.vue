<script setup>
defineProps({
  /** AGENT, STALE_AGENT or a stop's result. */
  kind: { type: String, required: true },
});
</script>

<template>
  <span class="pin" :data-kind="kind"><slot /></span>
</template>

<style scoped>
.pin {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 26px;
  height: 26px;
  border: 2px solid var(--paper);
  border-radius: 18px;
  background: var(--pin-stale);
  box-shadow: 0 1px 4px var(--shadow);
  color: var(--paper);
  font-size: 12px;
  font-weight: 700;
}

/* Results differ in shape too, for readers who cannot tell the colours apart. */
[data-kind='PENDING'] {
  background: var(--pin-pending);
}

[data-kind='DONE'] {
  border-radius: 7px;
  background: var(--pin-done);
}

[data-kind='FAILED'] {
  border-radius: 13px 2px;
  background: var(--pin-failed);
}

[data-kind$='AGENT'] {
  min-width: 36px;
  height: 36px;
}

[data-kind='AGENT'] {
  background: var(--accent);
}

[data-kind='STALE_AGENT'] {
  border: 3px solid var(--pin-stale);
  background: var(--paper);
  color: var(--ink);
}

.pin:empty {
  min-width: 18px;
  height: 18px;
}
</style>
