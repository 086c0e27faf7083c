<script setup>
import { User } from '@element-plus/icons-vue';

import EmptyState from '../EmptyState.vue';
import PersonCell from '../PersonCell.vue';
import PingAge from '../PingAge.vue';

defineProps({ agents: { type: Array, required: true } });

const describeProgress = ({ done, assigned }) =>
  assigned ? `${done} of ${assigned} done` : 'No shipments';
</script>

<template>
  <ul v-if="agents.length" aria-label="Agents">
    <li v-for="agent in agents" :key="agent.id">
      <RouterLink
        :to="{ query: { ...$route.query, agentId: agent.id } }"
        class="block-link list-row"
        aria-current-value="false"
      >
        <PersonCell :name="agent.name" :detail="describeProgress(agent.counters)" />
        <span class="muted age"><PingAge :agent="agent" /></span>
      </RouterLink>
    </li>
  </ul>
  <EmptyState
    v-else
    :icon="User"
    title="No agents yet"
    text="Create their accounts under Agents."
  />
</template>

<style scoped>
.age {
  flex: none;
  margin-left: auto;
}
</style>
