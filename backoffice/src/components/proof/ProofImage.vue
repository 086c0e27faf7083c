<script setup>
import { Refresh, Upload } from '@element-plus/icons-vue';
import { useObjectUrl } from '@vueuse/core';
import { ElIcon, ElImageViewer } from 'element-plus';
import { computed, ref } from 'vue';

import { useMediaFile } from '../../api/queries';
import { MEDIA_LABELS } from '../../constants/presentation';

const props = defineProps({ media: { type: Object, required: true } });

const file = useMediaFile(() => props.media);
const imageUrl = useObjectUrl(() => file.data);
const label = computed(() => MEDIA_LABELS[props.media.kind]);
const isEnlarged = ref(false);
</script>

<template>
  <figure>
    <button
      v-if="imageUrl"
      type="button"
      class="frame image"
      :title="`Enlarge ${label.toLowerCase()}`"
      @click="isEnlarged = true"
    >
      <img :src="imageUrl" :alt="label" />
    </button>
    <div v-else-if="!media.isUploaded" class="frame tone-warning">
      <ElIcon :size="18"><Upload /></ElIcon>
      Uploading
    </div>
    <button v-else-if="file.error" type="button" class="frame tone-error" @click="file.refetch()">
      <ElIcon :size="18"><Refresh /></ElIcon>
      Not loaded. Try again
    </button>
    <div v-else class="frame tone-neutral">Loading</div>
    <figcaption class="muted">{{ label }}</figcaption>
    <ElImageViewer
      v-if="isEnlarged"
      :url-list="[imageUrl]"
      hide-on-click-modal
      teleported
      @close="isEnlarged = false"
    />
  </figure>
</template>

<style scoped>
.frame {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  width: 148px;
  height: 100px;
  margin-bottom: 2px;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 10px;
  font: inherit;
  font-size: 13px;
  font-weight: 600;
}

.image {
  background: var(--paper);
  cursor: zoom-in;
}

img {
  width: 100%;
  height: 100%;
  object-fit: contain;
}
</style>

<style>
/* A signature may be dark ink on a transparent ground. */
.el-image-viewer__img {
  background: var(--paper);
}
</style>
