<script setup>
import { reactive } from 'vue';

import { updateUser } from '../../api/commands';
import { showSuccessToast } from '../../utils/feedback';
import FormDialog from '../FormDialog.vue';
import NewPasswordField from './NewPasswordField.vue';

const props = defineProps({ user: { type: Object, required: true } });
const values = reactive({ password: '' });

async function savePassword() {
  await updateUser(props.user.id, values);
  showSuccessToast(`Password reset. Give the new one to ${props.user.name}.`);
}
</script>

<template>
  <FormDialog
    :title="`Reset password for ${user.name}`"
    description="This signs them out. Unsent proof stays on their phone and is sent when they sign in again."
    submit-label="Reset password"
    :values="values"
    :save="savePassword"
  >
    <NewPasswordField v-model="values.password" name="password" label="New password" />
  </FormDialog>
</template>
