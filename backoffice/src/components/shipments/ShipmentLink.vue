<script setup>
defineProps({ taskId: { type: String, required: true } });
</script>

<template>
  <RouterLink :to="{ query: { ...$route.query, shipment: taskId } }" aria-current-value="false">
    <slot />
  </RouterLink>
</template>
