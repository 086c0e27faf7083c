<script setup>
import { ElPagination } from 'element-plus';

import { useFormatter } from '../composables/useFormatter';
import { PAGE_SIZES, useUrlFilters } from '../composables/useUrlFilters';

defineProps({
  totalCount: { type: Number, required: true },
  noun: { type: String, required: true },
});

const { formatCount } = useFormatter();
const { paging } = useUrlFilters([]);
</script>

<template>
  <footer class="row page-footer">
    <span class="muted">{{ formatCount(totalCount, noun) }}</span>
    <ElPagination
      v-if="totalCount > PAGE_SIZES[0] || paging.page > 1"
      v-model:current-page="paging.page"
      v-model:page-size="paging.pageSize"
      class="push-right"
      layout="sizes, prev, pager, next"
      :page-sizes="PAGE_SIZES"
      :total="totalCount"
    />
  </footer>
</template>

<style scoped>
.page-footer {
  padding: 10px 20px;
}
</style>
