<script setup>
import { Upload } from '@element-plus/icons-vue';
import { ElUpload } from 'element-plus';
import { ref } from 'vue';

import { fetchImportTemplate } from '../../api/files';
import DownloadButton from '../DownloadButton.vue';
import EmptyState from '../EmptyState.vue';
import NoticeBanner from '../NoticeBanner.vue';

const MAX_FILE_MEGABYTES = 20;
const STEPS = {
  'Choose a file': 'One shipment a row, with your own column names or the template’s.',
  'Check it': 'See how each column and value was read, and which rows have errors.',
  Confirm: 'Nothing is saved before this. Importing a file twice creates no duplicates.',
};

const emit = defineEmits(['pick']);
const oversizedFileName = ref('');

async function pickFile({ raw: file }) {
  if (file.size > MAX_FILE_MEGABYTES * 2 ** 20) {
    oversizedFileName.value = file.name;
    return;
  }
  // A copy, so that the import sends the bytes that were checked even if the file is saved again.
  emit('pick', new File([await file.arrayBuffer()], file.name, { type: file.type }));
}
</script>

<template>
  <NoticeBanner
    v-if="oversizedFileName"
    type="error"
    :title="`${oversizedFileName} is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files.`"
  />
  <section class="card stack picker">
    <ElUpload drag :auto-upload="false" :show-file-list="false" :on-change="pickFile">
      <EmptyState
        :icon="Upload"
        tone="success"
        title="Drop a manifest here, or choose a file"
        :text="`Excel (.xlsx) or CSV, up to 50,000 rows and ${MAX_FILE_MEGABYTES} MB.`"
      />
    </ElUpload>
    <ol>
      <li v-for="(text, title, index) in STEPS" :key="title">
        <span class="step-number tone-neutral">{{ index + 1 }}</span>
        <div>
          <h3>{{ title }}</h3>
          <p class="muted">{{ text }}</p>
        </div>
      </li>
    </ol>
  </section>
  <section class="card padded row">
    <div>
      <h2>Start from the template</h2>
      <p class="muted">Fill in its Agent column to assign shipments as you import them.</p>
    </div>
    <DownloadButton
      class="push-right"
      :fetch-file="() => fetchImportTemplate('xlsx')"
      file-name="doorstamp-manifest.xlsx"
    >
      Excel template
    </DownloadButton>
    <DownloadButton
      :fetch-file="() => fetchImportTemplate('csv')"
      file-name="doorstamp-manifest.csv"
    >
      CSV template
    </DownloadButton>
  </section>
</template>

<style scoped>
.picker {
  gap: 20px;
  padding: 20px;
}

.picker :deep(.el-upload-dragger) {
  border-width: 2px;
  border-radius: 12px;
}

ol {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 20px;
}

li {
  display: flex;
  align-items: start;
  gap: 12px;
}

.step-number {
  flex: none;
  width: 28px;
  border-radius: 50%;
  font-weight: 700;
  line-height: 28px;
  text-align: center;
}
</style>
