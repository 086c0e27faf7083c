<script setup>
import IconBox from './IconBox.vue';

defineProps({
  icon: { type: Object, required: true },
  tone: { type: String, default: 'neutral' },
  title: { type: String, required: true },
  text: { type: String, required: true },
});
</script>

<template>
  <div class="empty-state">
    <IconBox :icon="icon" :tone="tone" :size="56" />
    <h2>{{ title }}</h2>
    <p>{{ text }}</p>
    <div class="row"><slot /></div>
  </div>
</template>

<style scoped>
.empty-state {
  display: grid;
  justify-items: center;
  padding: 56px 24px;
  text-align: center;
}

h2 {
  margin-top: 16px;
}

p {
  max-width: 420px;
  margin: 4px 0 16px;
  color: var(--text-variant);
}
</style>
