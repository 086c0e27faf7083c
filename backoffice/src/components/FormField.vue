<script setup>
import { ElFormItem } from 'element-plus';
import { computed, inject } from 'vue';

const props = defineProps({
  name: { type: String, required: true },
  label: { type: String, required: true },
  hint: { type: String, default: '' },
  isRequired: Boolean,
});

const fieldErrors = inject('fieldErrors', null);
// Only presence is checked here. Every other rule is the server's, and arrives in `fieldErrors`.
const rules = computed(() =>
  props.isRequired ? { required: true, message: 'Fill this in.', trigger: 'change' } : undefined,
);
</script>

<template>
  <ElFormItem :prop="name" :label="label" :rules="rules" :error="fieldErrors?.[name]">
    <slot />
    <p v-if="hint && !fieldErrors?.[name]" class="muted hint">{{ hint }}</p>
  </ElFormItem>
</template>

<style scoped>
.hint {
  width: 100%;
  margin-top: 4px;
  line-height: 18px;
}
</style>
