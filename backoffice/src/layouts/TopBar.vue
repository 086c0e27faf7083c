<script setup>
import { ArrowDown, Connection, Key, Refresh, SwitchButton } from '@element-plus/icons-vue';
import { ElDropdown, ElDropdownItem, ElDropdownMenu, ElIcon } from 'element-plus';
import { ref } from 'vue';
import { useRoute } from 'vue-router';

import ChangePasswordDialog from '../components/accounts/ChangePasswordDialog.vue';
import PersonCell from '../components/PersonCell.vue';
import StatusChip from '../components/StatusChip.vue';
import { useFormatter } from '../composables/useFormatter';
import { useLiveUpdates } from '../composables/useLiveUpdates';
import { useSessionStore } from '../stores/session';

const route = useRoute();
const session = useSessionStore();
const { today, formatFullDate } = useFormatter();
const { isLive } = useLiveUpdates();
const isChangingPassword = ref(false);
</script>

<template>
  <header class="top-bar">
    <h1>{{ route.meta.title }}</h1>
    <span class="muted push-right truncate">{{ formatFullDate(today) }}</span>
    <span role="status" aria-label="Live updates">
      <StatusChip v-if="isLive" label="Live" tone="success" :icon="Connection" />
      <StatusChip v-else label="Connecting" tone="warning" :icon="Refresh" />
    </span>
    <ElDropdown v-if="session.user" trigger="click" placement="bottom-end">
      <button type="button" class="account" aria-label="Account">
        <PersonCell :name="session.user.name" :detail="session.user.employeeId" />
        <ElIcon><ArrowDown /></ElIcon>
      </button>
      <template #dropdown>
        <ElDropdownMenu>
          <ElDropdownItem :icon="Key" @click="isChangingPassword = true">
            Change password
          </ElDropdownItem>
          <ElDropdownItem :icon="SwitchButton" @click="session.endSession()"
            >Sign out</ElDropdownItem
          >
        </ElDropdownMenu>
      </template>
    </ElDropdown>
    <ChangePasswordDialog v-if="isChangingPassword" @close="isChangingPassword = false" />
  </header>
</template>

<style scoped>
.top-bar {
  position: sticky;
  top: 0;
  z-index: 10;
  display: flex;
  align-items: center;
  gap: 16px;
  height: var(--top-bar-height);
  padding: 0 16px 0 24px;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}

h1 {
  font-size: 22px;
  letter-spacing: -0.02em;
  white-space: nowrap;
}

.account {
  display: flex;
  align-items: center;
  gap: 10px;
  max-width: 260px;
  padding: 4px 8px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.account:hover {
  background: var(--surface-variant);
}
</style>
