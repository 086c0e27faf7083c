<script setup>
import { Warning } from '@element-plus/icons-vue';
import { useQueryClient } from '@tanstack/vue-query';
import { ElButton, ElSkeleton } from 'element-plus';

import { getErrorMessage } from '../api/errors';
import EmptyState from './EmptyState.vue';
import NoticeBanner from './NoticeBanner.vue';

const props = defineProps({
  /** A query of api/queries.js. */
  query: { type: Object, required: true },
  /** Draws the loading and error states on a card, for use outside one. */
  isFramed: Boolean,
});

const queryClient = useQueryClient();

function retryQueries() {
  // One outage fails every query of the page. Invalidation skips static queries, so refetch too.
  queryClient.invalidateQueries();
  props.query.refetch({ cancelRefetch: false });
}
</script>

<template>
  <template v-if="query.data">
    <NoticeBanner
      v-if="query.error"
      class="screen-only"
      type="warning"
      :title="`This may be out of date. ${getErrorMessage(query.error)}`"
    />
    <slot :data="query.data" />
  </template>
  <EmptyState
    v-else-if="query.error"
    role="alert"
    :class="{ card: isFramed }"
    :icon="Warning"
    tone="error"
    title="This could not be loaded"
    :text="getErrorMessage(query.error)"
  >
    <ElButton type="primary" @click="retryQueries">Try again</ElButton>
  </EmptyState>
  <div v-else class="padded" :class="{ card: isFramed }" role="status" aria-label="Loading">
    <ElSkeleton :rows="6" animated />
  </div>
</template>
