<script setup>
import { ElButton } from 'element-plus';
import { RouterLink } from 'vue-router';
</script>

<template>
  <ElButton :tag="RouterLink" role="link"><slot /></ElButton>
</template>
