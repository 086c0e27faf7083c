<script setup>
defineProps({
  text: { type: String, default: '' },
  detail: { type: String, default: '' },
});
</script>

<template>
  <div>
    <div class="truncate" :title="text">
      <slot>{{ text }}</slot>
    </div>
    <div class="truncate muted" :title="detail">{{ detail }}</div>
  </div>
</template>
