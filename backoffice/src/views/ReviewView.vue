<script setup>
import { CircleCheck } from '@element-plus/icons-vue';
import { ElRadioButton, ElRadioGroup } from 'element-plus';
import { computed } from 'vue';

import { useReviews } from '../api/queries';
import EmptyState from '../components/EmptyState.vue';
import FilterCard from '../components/FilterCard.vue';
import PageFooter from '../components/PageFooter.vue';
import QueryState from '../components/QueryState.vue';
import ReviewCard from '../components/review/ReviewCard.vue';
import { useUrlFilters } from '../composables/useUrlFilters';

const { filters, pageParams } = useUrlFilters(['settled']);
const isSettled = computed({
  get: () => filters.settled === 'true',
  set: (value) => (filters.settled = value),
});
const reviews = useReviews(() => ({ reviewed: isSettled.value, ...pageParams.value }));
</script>

<template>
  <FilterCard>
    <ElRadioGroup v-model="isSettled" aria-label="Reviews to show">
      <ElRadioButton :value="false">To review</ElRadioButton>
      <ElRadioButton :value="true">Settled</ElRadioButton>
    </ElRadioGroup>
    <span class="muted push-right">
      {{ isSettled ? 'Newest first.' : 'Oldest first.' }} Every attempt stays on record.
    </span>
  </FilterCard>

  <QueryState v-slot="{ data }" :query="reviews" is-framed>
    <template v-if="data.totalCount">
      <ReviewCard v-for="review in data.items" :key="review.attempt.id" :review="review" />
      <PageFooter class="card" :total-count="data.totalCount" noun="attempt" />
    </template>
    <EmptyState
      v-else
      class="card"
      :icon="CircleCheck"
      tone="success"
      :title="isSettled ? 'Nothing settled yet' : 'Nothing to review'"
      text="Attempts come here when they clash with another, or when their cash, location or time looks wrong."
    />
  </QueryState>
</template>
