<script setup>
import { ElInput } from 'element-plus';

import FormField from '../FormField.vue';

defineProps({
  name: { type: String, required: true },
  label: { type: String, required: true },
});
const password = defineModel({ type: String, required: true });
</script>

<template>
  <FormField :name="name" :label="label" hint="At least 8 characters." is-required>
    <ElInput v-model="password" autocomplete="new-password" show-password />
  </FormField>
</template>
