<script setup>
import { ElOption, ElSelect } from 'element-plus';

defineProps({
  /** Maps each value to `{label}`. */
  options: { type: Object, required: true },
});
const selectedValue = defineModel({ type: String, default: undefined });
</script>

<template>
  <ElSelect v-model="selectedValue">
    <ElOption v-for="({ label }, value) in options" :key="value" :label="label" :value="value" />
  </ElSelect>
</template>
