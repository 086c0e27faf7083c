<script setup>
import { Money, Wallet } from '@element-plus/icons-vue';
import { computed } from 'vue';

import { useCounterCards } from '../../composables/useCounterCards';
import { useFormatter } from '../../composables/useFormatter';
import NoticeBanner from '../NoticeBanner.vue';
import SummaryCards from '../SummaryCards.vue';

const props = defineProps({ sheet: { type: Object, required: true } });

const { formatCashDifference, formatDateTime, formatMoney } = useFormatter();
const buildCounterCards = useCounterCards();
const closing = computed(() => props.sheet.closing);

const cards = computed(() => {
  const { counters, expectedCash } = props.sheet;
  const difference = Number(closing.value?.cashDifference);
  return [
    ...Object.values(buildCounterCards(counters)),
    { label: 'Expected cash', icon: Wallet, tone: 'warning', value: formatMoney(expectedCash) },
    closing.value && {
      label: 'Counted cash',
      icon: Money,
      tone: difference ? 'error' : 'success',
      value: formatMoney(closing.value.countedCash),
      hint: formatCashDifference(difference),
    },
  ].filter(Boolean);
});
</script>

<template>
  <SummaryCards :cards="cards" />
  <template v-if="closing">
    <NoticeBanner
      v-if="Number(closing.cashChange)"
      type="warning"
      :title="`The expected cash changed from ${formatMoney(closing.expectedCashAtClosing)} to ${formatMoney(sheet.expectedCash)} after this sheet was closed.`"
    />
    <NoticeBanner
      type="info"
      :title="`Closed by ${closing.closedBy.name} on ${formatDateTime(closing.closedAt)}`"
      :description="closing.note ?? ''"
    />
  </template>
</template>
