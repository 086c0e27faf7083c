<script setup>
import { ElOption, ElSelect } from 'element-plus';

import { useAgentOptions } from '../api/queries';

const props = defineProps({ isActiveOnly: Boolean });
const agentId = defineModel({ type: String, default: undefined });

const agents = useAgentOptions({ active: props.isActiveOnly || undefined });
</script>

<template>
  <ElSelect
    v-model="agentId"
    :loading="agents.isPending"
    :no-data-text="agents.error ? 'Agents could not be loaded' : 'No agents yet'"
    no-match-text="No agent matches"
    filterable
    default-first-option
  >
    <slot />
    <ElOption
      v-for="agent in agents.data?.items"
      :key="agent.id"
      :value="agent.id"
      :label="`${agent.name} · ${agent.employeeId}`"
    />
    <template #label="{ label }">{{ agents.data ? label : '…' }}</template>
  </ElSelect>
</template>
