<script setup>
import { useMutation } from '@tanstack/vue-query';
import { ElButton } from 'element-plus';
import { ref } from 'vue';

import { updateUser } from '../../api/commands';
import { useFormatter } from '../../composables/useFormatter';
import { useSessionStore } from '../../stores/session';
import { requestConfirmation, showErrorToast, showSuccessToast } from '../../utils/feedback';
import ResetPasswordDialog from './ResetPasswordDialog.vue';
import UserDialog from './UserDialog.vue';

const props = defineProps({ user: { type: Object, required: true } });

const session = useSessionStore();
const { formatCount } = useFormatter();
const isEditing = ref(false);
const isResettingPassword = ref(false);

const { mutate: setActive } = useMutation({
  mutationFn: (active) => updateUser(props.user.id, { active }),
  onSuccess: ({ name, active }) =>
    showSuccessToast(active ? `${name} can sign in again.` : `${name} is deactivated.`),
  onError: showErrorToast,
});

async function confirmDeactivation() {
  const { name, openSheetCount } = props.user;
  const isConfirmed = await requestConfirmation({
    title: `Deactivate ${name}?`,
    message: openSheetCount
      ? `${name} has ${formatCount(openSheetCount, 'open run sheet')}. Proof that is still on the phone cannot be sent until you reactivate the account. Let the phone sync and close the sheet first.`
      : 'They are signed out and cannot sign in. Their history stays on record.',
    confirmLabel: openSheetCount ? 'Deactivate anyway' : 'Deactivate',
    isDestructive: true,
  });
  if (isConfirmed) setActive(false);
}
</script>

<template>
  <div class="row actions">
    <ElButton size="small" @click="isEditing = true">Edit</ElButton>
    <template v-if="user.id !== session.user?.id">
      <ElButton size="small" @click="isResettingPassword = true">Reset password</ElButton>
      <ElButton
        size="small"
        text
        :type="user.active ? 'danger' : 'primary'"
        @click="user.active ? confirmDeactivation() : setActive(true)"
      >
        {{ user.active ? 'Deactivate' : 'Reactivate' }}
      </ElButton>
    </template>
    <UserDialog v-if="isEditing" :user="user" @close="isEditing = false" />
    <ResetPasswordDialog
      v-if="isResettingPassword"
      :user="user"
      @close="isResettingPassword = false"
    />
  </div>
</template>

<style scoped>
.actions {
  padding: 4px 0;
}
</style>
