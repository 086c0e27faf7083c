<script setup>
import { Search } from '@element-plus/icons-vue';
import { ElButton } from 'element-plus';

import EmptyState from './EmptyState.vue';
import PageFooter from './PageFooter.vue';
import QueryState from './QueryState.vue';

defineProps({
  title: { type: String, required: true },
  /** The singular name of one row. */
  noun: { type: String, required: true },
  /** A query of api/queries.js whose data is a page. */
  query: { type: Object, required: true },
  isFiltered: Boolean,
});
defineEmits(['clear']);
</script>

<template>
  <section class="card table-card" :aria-label="title" :aria-busy="query.isPlaceholderData">
    <header class="row">
      <h2>{{ title }}</h2>
      <div class="row push-right"><slot name="actions" /></div>
    </header>
    <QueryState v-slot="{ data }" :query="query">
      <template v-if="data.totalCount > 0">
        <div class="rows"><slot :items="data.items" /></div>
        <PageFooter :total-count="data.totalCount" :noun="noun" />
      </template>
      <EmptyState
        v-else-if="isFiltered"
        :icon="Search"
        :title="`No ${noun}s match`"
        text="Check the spelling, or use fewer filters."
      >
        <ElButton @click="$emit('clear')">Clear filters</ElButton>
      </EmptyState>
      <slot v-else name="empty" />
    </QueryState>
  </section>
</template>

<style scoped>
.table-card {
  overflow: clip;
}

/* Sticky, so that the actions for a selection stay in reach of its last row. */
header {
  position: sticky;
  top: var(--top-bar-height);
  z-index: 5;
  min-height: 60px;
  padding: 12px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

/* Keeps a focused control clear of both sticky bars. */
.rows :deep(:is(a, button, input)) {
  scroll-margin-top: calc(var(--top-bar-height) + 80px);
}

[aria-busy='true'] .rows {
  opacity: 0.6;
  transition: opacity 0.2s 0.2s;
}
</style>
