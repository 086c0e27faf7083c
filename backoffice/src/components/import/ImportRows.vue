<script setup>
import { ElTable, ElTableColumn, ElTabPane, ElTabs } from 'element-plus';
import { ref, watch } from 'vue';

import { useFormatter } from '../../composables/useFormatter';
import ImportPreviewTable from './ImportPreviewTable.vue';

const TABLE_HEIGHT = 340;

const props = defineProps({ result: { type: Object, required: true } });
const { formatNumber } = useFormatter();
const tabName = ref();

watch(
  () => props.result,
  ({ errors, preview }) => {
    if (errors.length > 0) tabName.value = 'errors';
    else tabName.value = preview.length > 0 ? 'preview' : 'skipped';
  },
  { immediate: true },
);

function formatTabLabel(title, shownCount, totalCount) {
  const total = formatNumber(totalCount);
  return `${title} (${shownCount < totalCount ? `first ${formatNumber(shownCount)} of ` : ''}${total})`;
}
</script>

<template>
  <ElTabs v-if="result.rowCount || result.errorCount" v-model="tabName" class="card">
    <ElTabPane
      v-if="result.errors.length"
      name="errors"
      :label="formatTabLabel('Errors', result.errors.length, result.errorCount)"
      lazy
    >
      <ElTable :data="result.errors" :max-height="TABLE_HEIGHT" :scrollbar-tabindex="0">
        <ElTableColumn prop="rowNumber" label="Row" width="90" />
        <ElTableColumn prop="columnName" label="Column" min-width="140" />
        <ElTableColumn prop="value" label="Value" min-width="160" />
        <ElTableColumn prop="message" label="Problem" min-width="460" />
      </ElTable>
    </ElTabPane>
    <ElTabPane
      v-if="result.preview.length"
      name="preview"
      :label="
        formatTabLabel('Preview', result.preview.length, result.rowCount - result.invalidRowCount)
      "
      lazy
    >
      <ImportPreviewTable :data="result.preview" :max-height="TABLE_HEIGHT" />
    </ElTabPane>
    <ElTabPane
      v-if="result.skippedRows.length"
      name="skipped"
      :label="formatTabLabel('Unchanged', result.skippedRows.length, result.skippedCount)"
      lazy
    >
      <ElTable :data="result.skippedRows" :max-height="TABLE_HEIGHT" :scrollbar-tabindex="0">
        <ElTableColumn prop="rowNumber" label="Row" width="90" />
        <ElTableColumn prop="awb" label="AWB" min-width="160" />
        <ElTableColumn prop="message" label="Reason" min-width="600" />
      </ElTable>
    </ElTabPane>
  </ElTabs>
</template>

<style scoped>
.el-tabs {
  --el-tabs-header-height: 48px;
  overflow: hidden;
}

.el-tabs :deep(.el-tabs__header) {
  margin: 0;
}

.el-tabs :deep(.el-tabs__nav-wrap) {
  padding: 0 20px;
}
</style>
