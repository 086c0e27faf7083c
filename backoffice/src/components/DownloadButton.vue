<script setup>
import { Download } from '@element-plus/icons-vue';
import { ElButton } from 'element-plus';
import { ref } from 'vue';

import { showErrorToast } from '../utils/feedback';

const props = defineProps({
  /** Resolves with the Blob. A plain link could not carry the bearer token. */
  fetchFile: { type: Function, required: true },
  fileName: { type: String, required: true },
});

const isDownloading = ref(false);

async function downloadFile() {
  isDownloading.value = true;
  try {
    const href = URL.createObjectURL(await props.fetchFile());
    Object.assign(document.createElement('a'), { href, download: props.fileName }).click();
    URL.revokeObjectURL(href);
  } catch (error) {
    showErrorToast(error);
  } finally {
    isDownloading.value = false;
  }
}
</script>

<template>
  <ElButton :icon="Download" :loading="isDownloading" @click="downloadFile"><slot /></ElButton>
</template>
