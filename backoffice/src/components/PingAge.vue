<script setup>
import { Warning } from '@element-plus/icons-vue';

import { useFormatter } from '../composables/useFormatter';
import StatusChip from './StatusChip.vue';

defineProps({ agent: { type: Object, required: true } });
const { formatAge } = useFormatter();
</script>

<template>
  <StatusChip
    v-if="agent.isPingStale"
    :label="agent.lastPing ? formatAge(agent.lastPing.at) : 'No ping'"
    title="No recent location"
    tone="warning"
    :icon="Warning"
  />
  <span v-else-if="agent.lastPing">{{ formatAge(agent.lastPing.at) }}</span>
  <span v-else class="muted">No ping</span>
</template>
