<script setup>
import { ElInput } from 'element-plus';
import { computed, reactive } from 'vue';

import { closeRunSheet } from '../../api/commands';
import { useFormatter } from '../../composables/useFormatter';
import { showSuccessToast } from '../../utils/feedback';
import FormDialog from '../FormDialog.vue';
import FormField from '../FormField.vue';
import MoneyInput from '../MoneyInput.vue';
import NoticeBanner from '../NoticeBanner.vue';
import CashDifference from './CashDifference.vue';

const props = defineProps({ sheet: { type: Object, required: true } });

const { formatCashDifference, formatCount, formatMoney } = useFormatter();
const values = reactive({ countedCash: '', note: '' });

// NaN until a number is typed.
const difference = computed(() => Number(values.countedCash || NaN) - props.sheet.expectedCash);
const parcelLists = computed(() => {
  const { tasks } = props.sheet;
  return [
    { noun: 'undelivered parcel', tasks: tasks.filter(({ isToReturn }) => isToReturn) },
    { noun: 'picked-up parcel', tasks: tasks.filter(({ isCollected }) => isCollected) },
  ].filter((list) => list.tasks.length > 0);
});

async function saveClosing() {
  const { id, expectedCash } = props.sheet;
  const { closing } = await closeRunSheet(id, {
    ...values,
    note: values.note || null,
    expectedCash,
  });
  showSuccessToast(`Sheet closed. ${formatCashDifference(Number(closing.cashDifference))}.`);
}
</script>

<template>
  <FormDialog
    :title="`Close ${sheet.agent.name}’s sheet`"
    description="Shipments that are not done become unassigned. A sheet cannot be reopened."
    submit-label="Close sheet"
    :values="values"
    :save="saveClosing"
    :width="560"
  >
    <div class="stack summary">
      <NoticeBanner
        v-if="sheet.openReviewCount"
        type="warning"
        :title="`${formatCount(sheet.openReviewCount, 'attempt')} still to review. A decision can change the cash.`"
      />
      <section v-for="{ noun, tasks } in parcelLists" :key="noun">
        <h3>Take in {{ formatCount(tasks.length, noun) }}</h3>
        <ul class="muted">
          <li v-for="task in tasks" :key="task.id">{{ task.awb }}</li>
        </ul>
      </section>
      <p class="row expected tone-warning">
        <strong>Expected cash</strong>
        <span class="push-right amount">{{ formatMoney(sheet.expectedCash) }}</span>
      </p>
    </div>
    <div class="field-grid">
      <FormField name="countedCash" label="Counted cash" is-required>
        <MoneyInput v-model="values.countedCash" />
      </FormField>
      <p class="difference" role="status">
        <CashDifference v-if="Number.isFinite(difference)" :amount="difference" />
      </p>
    </div>
    <FormField name="note" label="Note">
      <ElInput v-model="values.note" placeholder="Optional" />
    </FormField>
  </FormDialog>
</template>

<style scoped>
.summary {
  gap: 12px;
  margin-bottom: 16px;
}

ul {
  display: flex;
  flex-wrap: wrap;
  column-gap: 14px;
  max-height: 110px;
  overflow-y: auto;
  font-variant-numeric: tabular-nums;
}

.expected {
  padding: 14px 16px;
  border-radius: 12px;
}

.amount {
  font-size: 24px;
  font-weight: 700;
}

.difference {
  padding-top: 32px;
}
</style>
