<script setup>
import { ElInput } from 'element-plus';
import { reactive } from 'vue';

import { changePassword } from '../../api/commands';
import { useSessionStore } from '../../stores/session';
import { showSuccessToast } from '../../utils/feedback';
import FormDialog from '../FormDialog.vue';
import FormField from '../FormField.vue';
import NewPasswordField from './NewPasswordField.vue';

const session = useSessionStore();
const values = reactive({ currentPassword: '', newPassword: '' });

async function savePassword() {
  session.startSession(await changePassword(values));
  showSuccessToast('Password changed. Your other devices are signed out.');
}
</script>

<template>
  <FormDialog
    title="Change password"
    submit-label="Change password"
    :values="values"
    :save="savePassword"
  >
    <FormField name="currentPassword" label="Current password" is-required>
      <ElInput v-model="values.currentPassword" autocomplete="current-password" show-password />
    </FormField>
    <NewPasswordField v-model="values.newPassword" name="newPassword" label="New password" />
  </FormDialog>
</template>
