<script setup>
import 'leaflet/dist/leaflet.css';

import { FullScreen } from '@element-plus/icons-vue';
import { useResizeObserver } from '@vueuse/core';
import { ElButton } from 'element-plus';
import L from 'leaflet';
import { onMounted, onUnmounted, provide, shallowRef, useTemplateRef, watch } from 'vue';

const MAX_ZOOM = 19;
const FIT_OPTIONS = { padding: [64, 72], maxZoom: 17, animate: false };

const props = defineProps({
  settings: { type: Object, required: true },
  /** The `{lat, lng}` points that the view should contain. */
  points: { type: Array, required: true },
  /** The view is fitted when this changes, and not on live updates, which would undo a pan. */
  viewKey: { type: String, required: true },
});

const container = useTemplateRef('container');
const map = shallowRef(null);
provide('map', map);

function createBaseLayer({ mapTileUrl, mapTileAttribution }) {
  // Without tiles, a grid that moves with the map keeps panning and zooming visible.
  return mapTileUrl
    ? L.tileLayer(mapTileUrl, { attribution: mapTileAttribution, maxZoom: MAX_ZOOM })
    : L.gridLayer({ tileSize: 128, className: 'grid-layer' });
}

function fitPoints() {
  if (props.points.length > 0) map.value.fitBounds(L.latLngBounds(props.points), FIT_OPTIONS);
}

onMounted(() => {
  map.value = L.map(container.value, {
    center: [0, 0],
    zoom: 2,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    // Leaflet throws when a map is removed during a zoom animation.
    zoomAnimation: false,
    layers: [createBaseLayer(props.settings)],
  });
  map.value.attributionControl.setPrefix(false);
  L.control.scale({ imperial: false, maxWidth: 140, position: 'bottomright' }).addTo(map.value);
  fitPoints();
});
onUnmounted(() => map.value.remove());

watch([() => props.viewKey, () => props.points.length > 0], fitPoints);
useResizeObserver(container, () => map.value.invalidateSize());
</script>

<template>
  <div class="card frame">
    <div ref="container" class="map" role="application" aria-label="Map" />
    <ElButton v-if="points.length" class="fit-button" :icon="FullScreen" @click="fitPoints">
      Show all
    </ElButton>
    <slot v-if="map" />
  </div>
</template>

<style scoped>
.frame {
  position: relative;
  overflow: hidden;
  isolation: isolate;
}

.map {
  z-index: 0;
  height: 100%;
  background: var(--surface);
  font: inherit;
}

.fit-button {
  position: absolute;
  top: 12px;
  right: 12px;
}

.map :deep(.grid-layer .leaflet-tile) {
  border: solid var(--border);
  border-width: 1px 0 0 1px;
}

.map :deep(.leaflet-control-scale) {
  margin: 12px;
}

.map :deep(:is(.leaflet-control-scale-line, .leaflet-control-attribution)) {
  font-size: 12px;
}
</style>
