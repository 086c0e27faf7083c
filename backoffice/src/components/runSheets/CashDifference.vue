<script setup>
import { Check, Warning } from '@element-plus/icons-vue';

import { useFormatter } from '../../composables/useFormatter';
import StatusChip from '../StatusChip.vue';

defineProps({
  /** Counted cash minus expected cash. */
  amount: { type: Number, required: true },
});
const { formatCashDifference } = useFormatter();
</script>

<template>
  <StatusChip
    :label="formatCashDifference(amount)"
    :tone="amount ? 'error' : 'success'"
    :icon="amount ? Warning : Check"
  />
</template>
