<script setup>
import { ArrowLeft } from '@element-plus/icons-vue';
import { ElButton } from 'element-plus';
import { computed } from 'vue';
import { useRoute, useRouter } from 'vue-router';

import { getErrorMessage } from '../api/errors';
import { useAgentPings, useAgentStops, useAllAgentStatuses, useHubSettings } from '../api/queries';
import DateInput from '../components/DateInput.vue';
import AgentList from '../components/map/AgentList.vue';
import LeafletMap from '../components/map/LeafletMap.vue';
import MapLegend from '../components/map/MapLegend.vue';
import MapMarker from '../components/map/MapMarker.vue';
import MapPath from '../components/map/MapPath.vue';
import MapPin from '../components/map/MapPin.vue';
import StopList from '../components/map/StopList.vue';
import PersonCell from '../components/PersonCell.vue';
import QueryState from '../components/QueryState.vue';
import { useFormatter } from '../composables/useFormatter';
import { useUrlFilters } from '../composables/useUrlFilters';
import { getInitials, joinParts } from '../utils/text';

const route = useRoute();
const router = useRouter();
const { today, formatTime } = useFormatter();
const { filters, clearFilters } = useUrlFilters(['agentId', 'date']);
const date = computed({
  get: () => filters.date ?? today.value,
  set: (value) => (filters.date = value),
});

const getAgentId = () => filters.agentId;
const getDayParams = () => ({ date: date.value });
const settings = useHubSettings();
const agents = useAllAgentStatuses(getDayParams);
const stops = useAgentStops(getAgentId, getDayParams);
const pings = useAgentPings(getAgentId, getDayParams);

const selectedAgent = computed(() => agents.data?.items.find(({ id }) => id === filters.agentId));
const pathPings = computed(() => pings.data?.items ?? []);
const mappedStops = computed(() =>
  (stops.data?.items ?? [])
    .map((stop, index) => ({ ...stop, number: index + 1 }))
    .filter(({ lat }) => lat !== null),
);
const mappedAgents = computed(() => {
  if (!filters.agentId) return agents.data?.items.filter(({ lastPing }) => lastPing) ?? [];
  const lastPing = pathPings.value.at(-1);
  return selectedAgent.value && lastPing ? [{ ...selectedAgent.value, lastPing }] : [];
});
const points = computed(() => [
  ...mappedAgents.value.map(({ lastPing }) => lastPing),
  ...mappedStops.value,
  ...pathPings.value,
]);
const viewKey = computed(() =>
  [filters.agentId, date.value, stops.isSuccess, pings.isSuccess].join(),
);

const notice = computed(() => {
  if (pings.error) return `The path could not be loaded. ${getErrorMessage(pings.error)}`;
  if (pings.data?.totalCount === 0) return 'No locations on this date';
  return (
    !filters.agentId && agents.data && !points.value.length && 'No agent has sent a location yet'
  );
});
const pathPeriod = computed(
  () =>
    pathPings.value.length > 0 &&
    `${formatTime(pathPings.value[0].at)} – ${formatTime(pathPings.value.at(-1).at)}`,
);

const addToQuery = (changes) => router.push({ query: { ...route.query, ...changes } });
</script>

<template>
  <QueryState :query="settings" is-framed>
    <div class="map-page">
      <section class="card panel">
        <header v-if="filters.agentId" class="stack">
          <div class="row">
            <ElButton :icon="ArrowLeft" @click="clearFilters">All agents</ElButton>
            <DateInput v-model="date" class="push-right" aria-label="Date" :clearable="false" />
          </div>
          <PersonCell
            v-if="selectedAgent"
            :name="selectedAgent.name"
            :detail="joinParts(selectedAgent.employeeId, pathPeriod)"
          />
        </header>
        <header v-else>
          <h2>Agents</h2>
          <p class="muted">Choose one to see their stops and path.</p>
        </header>
        <div class="list">
          <QueryState v-slot="{ data }" :query="filters.agentId ? stops : agents">
            <StopList v-if="filters.agentId" :stops="data.items" />
            <AgentList v-else :agents="data.items" />
          </QueryState>
        </div>
      </section>

      <LeafletMap :settings="settings.data" :points="points" :view-key="viewKey">
        <MapPath :pings="pathPings" />
        <MapMarker
          v-for="stop in mappedStops"
          :key="stop.id"
          :position="stop"
          :label="joinParts(stop.consigneeName, stop.awb)"
          @select="addToQuery({ shipment: stop.id })"
        >
          <MapPin :kind="stop.result">{{ stop.number }}</MapPin>
        </MapMarker>
        <MapMarker
          v-for="agent in mappedAgents"
          :key="agent.id"
          :position="agent.lastPing"
          :label="agent.name"
          is-label-visible
          @select="addToQuery({ agentId: agent.id })"
        >
          <MapPin :kind="agent.isPingStale ? 'STALE_AGENT' : 'AGENT'">
            {{ getInitials(agent.name) }}
          </MapPin>
        </MapMarker>
        <p v-if="notice" class="card notice" role="status">{{ notice }}</p>
        <MapLegend :has-route="Boolean(filters.agentId)" />
      </LeafletMap>
    </div>
  </QueryState>
</template>

<style scoped>
.map-page {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(320px, 24%, 400px) minmax(0, 1fr);
  gap: 16px;
  height: max(420px, 100vh - var(--top-bar-height) - 40px);
}

.panel {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

header {
  gap: 12px;
  padding: 14px;
  border-bottom: 1px solid var(--border);
}

.list {
  overflow-y: auto;
}

.notice {
  position: absolute;
  top: 12px;
  left: 50%;
  padding: 7px 14px;
  border-radius: 10px;
  translate: -50%;
}
</style>
