<script setup>
import JsBarcode from 'jsbarcode';
import { useTemplateRef, watchPostEffect } from 'vue';

// Code 128 needs a quiet zone of 10 modules on each side.
const OPTIONS = {
  format: 'CODE128',
  width: 1.5,
  height: 36,
  margin: 0,
  marginLeft: 15,
  marginRight: 15,
  displayValue: false,
};

const props = defineProps({ awb: { type: String, required: true } });
const svg = useTemplateRef('svg');

watchPostEffect(() => JsBarcode(svg.value, props.awb, OPTIONS));
</script>

<template>
  <svg ref="svg" role="img" :aria-label="`Barcode ${awb}`" />
</template>
