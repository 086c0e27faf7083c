<script setup>
defineProps({
  /** Maps each label to its text. Entries without a text are left out. */
  facts: { type: Object, required: true },
});
</script>

<template>
  <dl>
    <template v-for="(text, label) in facts" :key="label">
      <template v-if="text">
        <dt class="muted">{{ label }}</dt>
        <dd>{{ text }}</dd>
      </template>
    </template>
  </dl>
</template>

<style scoped>
dl {
  display: grid;
  grid-template-columns: 116px minmax(0, 1fr);
  gap: 6px 12px;
}

dd {
  overflow-wrap: anywhere;
}
</style>
