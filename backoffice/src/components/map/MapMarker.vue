<script setup>
import L from 'leaflet';
import { inject, onBeforeUnmount, watchEffect } from 'vue';

const props = defineProps({
  position: { type: Object, required: true },
  label: { type: String, required: true },
  /** Otherwise the label shows on hover and focus. */
  isLabelVisible: Boolean,
});
const emit = defineEmits(['select']);

// Vue renders into this element. Leaflet would parse a string as HTML.
const content = document.createElement('div');
const marker = L.marker(props.position, {
  icon: L.divIcon({ html: content, className: '', iconSize: [0, 0] }),
  keyboard: false,
  riseOnHover: true,
  riseOffset: 2000,
  zIndexOffset: props.isLabelVisible ? 1000 : 0,
}).addTo(inject('map').value);

watchEffect(() => marker.setLatLng(props.position));
onBeforeUnmount(() => marker.remove());
</script>

<template>
  <Teleport :to="content">
    <!-- Not a tab stop: the list beside the map offers the same actions to the keyboard. -->
    <button type="button" tabindex="-1" :aria-label="label" @click="emit('select')">
      <slot />
      <span class="label truncate" :class="{ visible: isLabelVisible }">{{ label }}</span>
    </button>
  </Teleport>
</template>

<style scoped>
button {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  translate: -50% -50%;
  cursor: pointer;
}

.label {
  position: absolute;
  top: calc(100% + 2px);
  left: 50%;
  display: none;
  max-width: 128px;
  padding: 0 6px;
  border-radius: 6px;
  background: var(--surface);
  box-shadow: 0 1px 4px var(--shadow);
  color: var(--text);
  font-size: 12px;
  font-weight: 600;
  translate: -50%;
}

.visible,
button:hover .label {
  display: block;
}

button:hover .label {
  max-width: 400px;
}
</style>
