<script setup>
import { ElDatePicker } from 'element-plus';

const date = defineModel({ type: String, default: undefined });
</script>

<template>
  <ElDatePicker v-model="date" format="D MMM YYYY" value-format="YYYY-MM-DD" class="date-input" />
</template>

<style>
.el-date-editor.date-input {
  --el-date-editor-width: 156px;
}
</style>
