<script setup>
import { ElButton } from 'element-plus';

defineProps({ isFiltered: Boolean });
defineEmits(['clear']);
</script>

<template>
  <div class="card row filter-card" role="search">
    <slot />
    <ElButton v-if="isFiltered" text @click="$emit('clear')">Clear</ElButton>
  </div>
</template>

<style scoped>
.filter-card {
  padding: 12px;
}

.filter-card > :deep(.el-select) {
  width: 156px;
}
</style>
