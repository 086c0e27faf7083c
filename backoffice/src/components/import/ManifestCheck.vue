<script setup>
import { Document } from '@element-plus/icons-vue';
import { useMutation } from '@tanstack/vue-query';
import { ElButton, ElCheckbox, ElProgress } from 'element-plus';
import { computed, ref } from 'vue';

import { sendManifest } from '../../api/commands';
import { getErrorMessage } from '../../api/errors';
import { useManifestCheck } from '../../api/queries';
import { useFormatter } from '../../composables/useFormatter';
import DateInput from '../DateInput.vue';
import IconBox from '../IconBox.vue';
import NoticeBanner from '../NoticeBanner.vue';
import QueryState from '../QueryState.vue';
import ColumnMapping from './ColumnMapping.vue';
import ImportCounts from './ImportCounts.vue';
import ImportRows from './ImportRows.vue';

const props = defineProps({ file: { type: File, required: true } });
const emit = defineEmits(['imported', 'restart']);

const { today, formatCount } = useFormatter();
const columnMapping = ref();
const date = ref(today.value);
const skipInvalidRows = ref(false);
const uploadPercentage = ref(0);

const check = useManifestCheck(props.file, () => ({
  columnMapping: columnMapping.value,
  date: date.value,
}));

const { mutate, error, isPending } = useMutation({
  mutationFn: () =>
    sendManifest(props.file, {
      columnMapping: check.data.columnMapping,
      date: date.value,
      skipInvalidRows: skipInvalidRows.value,
      onUploadProgress: ({ progress }) => (uploadPercentage.value = Math.round(progress * 100)),
    }),
  // A change in the hub since the check can make a row invalid. The new check shows it.
  onSuccess: (result) => (result.isWritten ? emit('imported', result) : check.refetch()),
});

const changeCount = computed(() => check.data.createdCount + check.data.updatedCount);
const canImport = computed(
  () =>
    !check.isFetching &&
    !check.error &&
    changeCount.value > 0 &&
    (check.data.errorCount === 0 || skipInvalidRows.value),
);
const statusText = computed(() => {
  if (isPending.value) return uploadPercentage.value < 100 ? 'Uploading…' : 'Saving shipments…';
  if (check.isFetching) return 'Checking…';
  if (!check.data?.isMappingComplete) return 'Nothing has been saved.';
  return `${formatCount(check.data.rowCount, 'row')} checked. Nothing has been saved yet.`;
});
</script>

<template>
  <section class="card padded stack">
    <div class="row">
      <IconBox :icon="Document" tone="success" />
      <div class="file">
        <h2 class="truncate">{{ file.name }}</h2>
        <p class="muted" role="status">{{ statusText }}</p>
      </div>
      <ElButton :disabled="isPending" @click="emit('restart')">Choose another file</ElButton>
      <ElButton
        v-if="check.data?.isMappingComplete"
        type="primary"
        :disabled="!canImport"
        :loading="isPending"
        @click="mutate()"
      >
        {{ changeCount ? `Import ${formatCount(changeCount, 'shipment')}` : 'Nothing to import' }}
      </ElButton>
    </div>
    <ElProgress
      v-if="isPending"
      :percentage="uploadPercentage"
      :show-text="false"
      :stroke-width="8"
      aria-label="Import progress"
      striped
      striped-flow
    />
    <NoticeBanner v-if="error" type="error" :title="getErrorMessage(error)" />
    <div
      v-if="check.data?.isMappingComplete && check.data.errorCount"
      class="row errors tone-error"
    >
      <strong>
        {{ formatCount(check.data.invalidRowCount, 'row') }} cannot be imported. Correct the file,
        or import the rest.
      </strong>
      <ElCheckbox v-model="skipInvalidRows" class="push-right">Skip rows with errors</ElCheckbox>
    </div>
  </section>

  <QueryState v-slot="{ data }" :query="check" is-framed>
    <ImportCounts v-if="data.isMappingComplete" :result="data" />
    <ImportRows :result="data" />
    <ColumnMapping
      :result="data"
      :model-value="columnMapping ?? data.columnMapping"
      :inert="isPending"
      @update:model-value="columnMapping = $event"
    >
      <label v-if="data.columnMapping.agent" class="row push-right">
        <span class="muted">Assign rows without a date for</span>
        <DateInput v-model="date" :clearable="false" />
      </label>
    </ColumnMapping>
  </QueryState>
</template>

<style scoped>
.file {
  flex: 1;
  min-width: 160px;
  margin-left: 4px;
}

.errors {
  padding: 6px 16px;
  border-radius: 10px;
}
</style>
