<script setup>
import { shallowRef } from 'vue';

import ImportResult from '../components/import/ImportResult.vue';
import ManifestCheck from '../components/import/ManifestCheck.vue';
import ManifestPicker from '../components/import/ManifestPicker.vue';

const file = shallowRef(null);
const result = shallowRef(null);

function resetImport() {
  file.value = null;
  result.value = null;
}
</script>

<template>
  <ImportResult v-if="result" :result="result" @restart="resetImport" />
  <ManifestCheck v-else-if="file" :file="file" @imported="result = $event" @restart="resetImport" />
  <ManifestPicker v-else @pick="file = $event" />
</template>
