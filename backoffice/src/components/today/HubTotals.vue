<script setup>
import { ArrowRight, Box, Flag, QuestionFilled, Tickets, Wallet } from '@element-plus/icons-vue';
import { ElIcon } from 'element-plus';
import { computed } from 'vue';

import { useCounterCards } from '../../composables/useCounterCards';
import { useFormatter } from '../../composables/useFormatter';
import IconBox from '../IconBox.vue';
import SummaryCards from '../SummaryCards.vue';

const props = defineProps({ summary: { type: Object, required: true } });

const { formatCount, formatMoney } = useFormatter();
const buildCounterCards = useCounterCards();

const cards = computed(() => {
  const { counters, date, cashInHand, collectedCash } = props.summary;
  const { assigned, done, failed, pending } = buildCounterCards(counters);
  const linkShipments = (status) => ({ path: '/shipments', query: { date, status } });
  return [
    { ...assigned, hint: 'On today’s run sheets', to: linkShipments() },
    { ...done, to: linkShipments('DONE') },
    { ...failed, to: linkShipments('FAILED') },
    { ...pending, to: linkShipments('PENDING') },
    {
      label: 'Cash in hand',
      icon: Wallet,
      tone: 'warning',
      value: formatMoney(cashInHand),
      hint: `${formatMoney(collectedCash)} collected today`,
      to: '/run-sheets?status=OPEN',
    },
  ];
});

const WORK_QUEUES = [
  {
    name: 'unassignedCount',
    noun: 'shipment',
    verb: 'assign',
    icon: Box,
    tone: 'info',
    to: '/shipments?agentId=none',
  },
  {
    name: 'openReviewCount',
    noun: 'attempt',
    verb: 'review',
    icon: Flag,
    tone: 'error',
    to: '/review',
  },
  {
    name: 'pendingVerifyCount',
    noun: 'shipment',
    verb: 'verify',
    icon: QuestionFilled,
    tone: 'tertiary',
    to: '/shipments?status=PENDING_VERIFY',
  },
  {
    name: 'openSheetCount',
    noun: 'sheet',
    verb: 'close',
    icon: Tickets,
    tone: 'warning',
    to: '/run-sheets?status=OPEN',
  },
];
const workQueues = computed(() => WORK_QUEUES.filter(({ name }) => props.summary[name] > 0));
</script>

<template>
  <SummaryCards :cards="cards" />
  <nav v-if="workQueues.length" aria-label="Waiting for you">
    <RouterLink
      v-for="queue in workQueues"
      :key="queue.name"
      :to="queue.to"
      class="card block-link"
    >
      <IconBox :icon="queue.icon" :tone="queue.tone" :size="28" />
      {{ formatCount(summary[queue.name], queue.noun) }} to {{ queue.verb }}
      <ElIcon class="push-right muted"><ArrowRight /></ElIcon>
    </RouterLink>
  </nav>
</template>

<style scoped>
nav {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(230px, 1fr));
  gap: 12px;
  margin-top: -4px;
}

a {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 9px 12px;
  color: var(--text);
  font-weight: 500;
}
</style>
