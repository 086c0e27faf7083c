<script setup>
import { Search } from '@element-plus/icons-vue';
import { useTimeoutFn } from '@vueuse/core';
import { ElInput } from 'element-plus';
import { ref, watch } from 'vue';

const DEBOUNCE_MS = 250;

defineProps({ label: { type: String, required: true } });
const search = defineModel({ type: String, default: '' });

const text = ref(search.value);
const debounce = useTimeoutFn(() => (search.value = text.value), DEBOUNCE_MS, { immediate: false });

watch(search, (value) => {
  if (!debounce.isPending.value) text.value = value;
});
</script>

<template>
  <div class="search-input">
    <ElInput
      v-model="text"
      :aria-label="label"
      :placeholder="label"
      :prefix-icon="Search"
      maxlength="100"
      clearable
      @input="debounce.start()"
    />
  </div>
</template>

<style scoped>
.search-input {
  flex: 1 1 200px;
  max-width: 440px;
}
</style>
