<script setup>
import { useFormatter } from '../../composables/useFormatter';

defineProps({ task: { type: Object, required: true } });
const { formatPayment } = useFormatter();
</script>

<template>
  <span :class="{ cash: task.paymentMode === 'COD' }">{{ formatPayment(task) }}</span>
</template>
