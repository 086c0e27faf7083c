<script setup>
import { ElInput } from 'element-plus';

import { useFormatter } from '../composables/useFormatter';

const amount = defineModel({ type: String, required: true });
const { currencySymbol } = useFormatter();
</script>

<template>
  <ElInput v-model.trim="amount" inputmode="decimal">
    <template #prefix>{{ currencySymbol }}</template>
  </ElInput>
</template>
