<script setup>
import { ElButton } from 'element-plus';
import { RouterLink } from 'vue-router';
</script>

<template>
  <ElButton :tag="RouterLink" role="link" aria-current-value="false">
    <template v-if="$slots.default" #default><slot /></template>
  </ElButton>
</template>
