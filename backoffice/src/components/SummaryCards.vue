<script setup>
import { RouterLink } from 'vue-router';

import IconBox from './IconBox.vue';

defineProps({
  /** Each is `{label, value, icon, tone, hint?, to?}`. */
  cards: { type: Array, required: true },
});
</script>

<template>
  <div class="summary-cards">
    <div v-for="card in cards" :key="card.label" role="group" :aria-label="card.label">
      <component :is="card.to ? RouterLink : 'div'" :to="card.to" class="card block-link">
        <div class="heading">
          <span class="muted">{{ card.label }}</span>
          <IconBox :icon="card.icon" :tone="card.tone" :size="32" />
        </div>
        <p class="value">{{ card.value }}</p>
        <p class="muted">{{ card.hint }}</p>
      </component>
    </div>
  </div>
</template>

<style scoped>
.summary-cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 12px;
}

.card {
  display: block;
  height: 100%;
  padding: 12px 14px 14px 16px;
  color: var(--text);
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.heading .muted {
  font-weight: 600;
}

.value {
  font-size: 26px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 34px;
  overflow-wrap: anywhere;
}
</style>
