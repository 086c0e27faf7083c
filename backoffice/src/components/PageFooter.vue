<script setup>
import { ElPagination } from 'element-plus';
import { watchEffect } from 'vue';

import { useFormatter } from '../composables/useFormatter';
import { PAGE_SIZES, useUrlFilters } from '../composables/useUrlFilters';

const props = defineProps({
  totalCount: { type: Number, required: true },
  noun: { type: String, required: true },
});

const { formatCount } = useFormatter();
const { paging } = useUrlFilters([]);

// A bookmarked page may no longer exist.
watchEffect(() => {
  const pageCount = Math.ceil(props.totalCount / paging.pageSize);
  if (paging.page > pageCount) paging.page = pageCount;
});
</script>

<template>
  <footer class="row page-footer">
    <span class="muted">{{ formatCount(totalCount, noun) }}</span>
    <ElPagination
      v-if="totalCount > PAGE_SIZES[0]"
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
