<script setup>
import { ElIcon } from 'element-plus';

defineProps({
  label: { type: String, required: true },
  tone: { type: String, default: 'neutral' },
  icon: { type: [Object, Function], default: null },
});
</script>

<template>
  <span class="chip" :class="`tone-${tone}`">
    <ElIcon v-if="icon" aria-hidden="true"><component :is="icon" /></ElIcon>
    {{ label }}
  </span>
</template>

<style scoped>
.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  white-space: nowrap;
}
</style>
