<script setup>
import { ElInput } from 'element-plus';
import { reactive } from 'vue';

import { createUser, updateUser } from '../../api/commands';
import { ROLES } from '../../constants/presentation';
import { showSuccessToast } from '../../utils/feedback';
import FormDialog from '../FormDialog.vue';
import FormField from '../FormField.vue';
import OptionSelect from '../OptionSelect.vue';
import NewPasswordField from './NewPasswordField.vue';

const { user } = defineProps({ user: { type: Object, default: null } });

const values = reactive({
  name: user?.name ?? '',
  employeeId: user?.employeeId ?? '',
  role: user?.role ?? 'agent',
  email: user?.email ?? '',
  password: '',
});

async function saveUser() {
  const { password, ...details } = { ...values, email: values.email || null };
  const saved = await (user ? updateUser(user.id, details) : createUser({ ...details, password }));
  showSuccessToast(user ? `${saved.name} saved.` : `${saved.name} can now sign in.`);
}
</script>

<template>
  <FormDialog
    :title="user ? 'Edit account' : 'New account'"
    :submit-label="user ? 'Save' : 'Create account'"
    :values="values"
    :save="saveUser"
  >
    <FormField name="name" label="Name" is-required>
      <ElInput v-model="values.name" />
    </FormField>
    <div class="field-grid">
      <FormField name="employeeId" label="Employee ID" is-required>
        <ElInput v-model.trim="values.employeeId" />
      </FormField>
      <FormField name="role" label="Role">
        <OptionSelect v-model="values.role" :options="ROLES" />
      </FormField>
    </div>
    <FormField name="email" label="E-mail">
      <ElInput v-model.trim="values.email" inputmode="email" placeholder="Optional" />
    </FormField>
    <NewPasswordField v-if="!user" v-model="values.password" name="password" label="Password" />
  </FormDialog>
</template>
