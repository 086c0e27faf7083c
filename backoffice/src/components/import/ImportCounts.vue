<script setup>
import { CirclePlus, EditPen, Remove, Van, Warning } from '@element-plus/icons-vue';
import { computed } from 'vue';

import { useFormatter } from '../../composables/useFormatter';
import SummaryCards from '../SummaryCards.vue';

const COUNTS = {
  createdCount: { label: 'New', icon: CirclePlus, tone: 'success' },
  updatedCount: { label: 'Updated', icon: EditPen, tone: 'info' },
  assignedCount: { label: 'Assigned', icon: Van, tone: 'tertiary' },
  skippedCount: { label: 'Unchanged', icon: Remove, tone: 'neutral' },
  invalidRowCount: { label: 'With errors', icon: Warning, tone: 'error' },
};

const props = defineProps({ result: { type: Object, required: true } });
const { formatNumber } = useFormatter();

const cards = computed(() =>
  Object.entries(COUNTS).map(([name, card]) => ({
    ...card,
    value: formatNumber(props.result[name]),
  })),
);
</script>

<template>
  <SummaryCards :cards="cards" />
</template>
