<script setup>
import { ElForm, ElFormItem, ElOption, ElSelect } from 'element-plus';

defineProps({ result: { type: Object, required: true } });
const mapping = defineModel({ type: Object, required: true });

function setHeader(fieldName, header) {
  mapping.value = { ...mapping.value, [fieldName]: header ?? null };
}
</script>

<template>
  <section class="card padded stack" aria-label="Columns">
    <header class="row">
      <div>
        <h2>Columns</h2>
        <p class="muted">Which column of your file fills each field. A change checks it again.</p>
      </div>
      <slot />
    </header>
    <ElForm label-position="top" class="fields">
      <ElFormItem
        v-for="field in result.fields"
        :key="field.name"
        :label="field.label"
        :title="field.description"
        :error="field.isRequired && !mapping[field.name] ? 'Choose a column.' : ''"
      >
        <ElSelect
          :model-value="mapping[field.name]"
          :placeholder="field.isRequired ? 'Required' : 'Not used'"
          clearable
          filterable
          @update:model-value="setHeader(field.name, $event)"
        >
          <ElOption v-for="header in result.headers" :key="header" :value="header" />
        </ElSelect>
      </ElFormItem>
    </ElForm>
  </section>
</template>

<style scoped>
.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  align-items: start;
  column-gap: 12px;
}
</style>
