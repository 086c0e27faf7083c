<script setup>
import { ElAlert } from 'element-plus';

defineProps({
  /** error, warning or info. */
  type: { type: String, required: true },
  title: { type: String, required: true },
});
</script>

<template>
  <ElAlert :type="type" :title="title" :closable="false" show-icon />
</template>
