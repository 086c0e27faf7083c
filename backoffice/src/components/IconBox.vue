<script setup>
import { ElIcon } from 'element-plus';

defineProps({
  icon: { type: Object, required: true },
  tone: { type: String, default: 'neutral' },
  size: { type: Number, default: 40 },
});
</script>

<template>
  <span class="icon-box" :class="`tone-${tone}`" :style="{ width: `${size}px` }" aria-hidden="true">
    <ElIcon :size="size / 2"><component :is="icon" /></ElIcon>
  </span>
</template>

<style scoped>
.icon-box {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
  border-radius: 30%;
}
</style>
