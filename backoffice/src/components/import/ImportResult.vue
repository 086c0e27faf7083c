<script setup>
import { Check } from '@element-plus/icons-vue';
import { ElButton } from 'element-plus';

import { useFormatter } from '../../composables/useFormatter';
import EmptyState from '../EmptyState.vue';
import LinkButton from '../LinkButton.vue';
import ImportCounts from './ImportCounts.vue';
import ImportRows from './ImportRows.vue';

defineProps({ result: { type: Object, required: true } });
defineEmits(['restart']);

const { formatCount } = useFormatter();
</script>

<template>
  <EmptyState
    class="card"
    role="status"
    :icon="Check"
    tone="success"
    :title="`${formatCount(result.createdCount + result.updatedCount, 'shipment')} imported`"
    text="Assigned shipments are on their way to the agents’ phones. The rest wait in Shipments."
  >
    <ElButton @click="$emit('restart')">Import another file</ElButton>
    <LinkButton type="primary" to="/shipments?agentId=none">Assign shipments</LinkButton>
  </EmptyState>
  <ImportCounts :result="result" />
  <ImportRows v-if="result.errorCount" :result="result" />
</template>
