<script setup>
import { Box } from '@element-plus/icons-vue';

import { SHEET_RESULTS } from '../../constants/presentation';
import EmptyState from '../EmptyState.vue';
import ShipmentLink from '../shipments/ShipmentLink.vue';
import StatusChip from '../StatusChip.vue';
import TwoLineCell from '../TwoLineCell.vue';
import MapPin from './MapPin.vue';

defineProps({ stops: { type: Array, required: true } });
</script>

<template>
  <ol v-if="stops.length" aria-label="Stops">
    <li v-for="(stop, index) in stops" :key="stop.id">
      <ShipmentLink :task-id="stop.id" class="block-link list-row">
        <MapPin :kind="stop.result">{{ index + 1 }}</MapPin>
        <TwoLineCell
          class="stop"
          :text="stop.consigneeName || stop.awb"
          :detail="stop.lat === null ? 'Not on the map' : stop.address"
        />
        <StatusChip v-bind="SHEET_RESULTS[stop.result]" />
      </ShipmentLink>
    </li>
  </ol>
  <EmptyState
    v-else
    :icon="Box"
    title="No stops"
    text="This agent has no shipments on this date."
  />
</template>

<style scoped>
.stop {
  flex: 1;
  min-width: 0;
}
</style>
