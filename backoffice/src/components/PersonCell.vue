<script setup>
import { getInitials } from '../utils/text';

defineProps({
  name: { type: String, required: true },
  detail: { type: String, required: true },
  to: { type: [String, Object], default: null },
});
</script>

<template>
  <span class="person">
    <span class="avatar tone-success" aria-hidden="true">{{ getInitials(name) }}</span>
    <span class="lines">
      <RouterLink v-if="to" :to="to" class="truncate" :title="name">{{ name }}</RouterLink>
      <strong v-else class="truncate" :title="name">{{ name }}</strong>
      <span class="muted truncate">{{ detail }}</span>
    </span>
  </span>
</template>

<style scoped>
.person {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  text-align: left;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
  font-size: 12px;
  font-weight: 700;
}

.lines {
  display: grid;
  line-height: 20px;
}
</style>
