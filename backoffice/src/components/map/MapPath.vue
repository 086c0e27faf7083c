<script setup>
import L from 'leaflet';
import { inject, onBeforeUnmount, watchEffect } from 'vue';

import { useFormatter } from '../../composables/useFormatter';
import { joinParts } from '../../utils/text';

const props = defineProps({ pings: { type: Array, required: true } });

const { formatTime } = useFormatter();
const layers = L.layerGroup().addTo(inject('map').value);

function createTooltip({ at, batteryPct, isMockLocation }) {
  const textContent = joinParts(
    formatTime(at),
    batteryPct !== null && `battery ${batteryPct}%`,
    isMockLocation && 'fake location',
  );
  return Object.assign(document.createElement('span'), { textContent });
}

watchEffect(() => {
  layers.clearLayers();
  L.polyline(props.pings, { className: 'ping-path', weight: 3, interactive: false }).addTo(layers);
  for (const ping of props.pings) {
    L.circleMarker(ping, { className: 'ping-point', radius: 3.5, weight: 2, fillOpacity: 1 })
      .bindTooltip(() => createTooltip(ping))
      .addTo(layers);
  }
});
onBeforeUnmount(() => layers.remove());
</script>

<template>
  <slot />
</template>

<style>
.ping-path {
  stroke: var(--accent);
  stroke-opacity: 0.55;
}

.ping-point {
  fill: var(--paper);
  stroke: var(--accent);
}
</style>
