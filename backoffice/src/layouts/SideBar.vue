<script setup>
import {
  Box,
  Finished,
  MapLocation,
  Odometer,
  Tickets,
  Upload,
  User,
} from '@element-plus/icons-vue';
import { ElIcon } from 'element-plus';
import { useRoute } from 'vue-router';

import { useHubSummary } from '../api/queries';
import logoUrl from '../assets/logo.svg';
import { useSessionStore } from '../stores/session';

const SECTIONS = [
  { path: '/', label: 'Today', icon: Odometer },
  { path: '/map', label: 'Map', icon: MapLocation },
  { path: '/shipments', label: 'Shipments', icon: Box },
  { path: '/import', label: 'Import', icon: Upload },
  { path: '/review', label: 'Review', icon: Finished },
  { path: '/run-sheets', label: 'Run sheets', icon: Tickets },
  { path: '/agents', label: 'Agents', icon: User },
];

const route = useRoute();
const { hub } = useSessionStore().user;
const summary = useHubSummary();

const focusMain = () => document.getElementById('main').focus();
</script>

<template>
  <aside class="side-bar">
    <a href="#main" class="skip-link" @click.prevent="focusMain">Skip to content</a>
    <div class="brand">
      <img :src="logoUrl" alt="" width="36" height="36" />
      <div class="label">
        <p class="product-name">Doorstamp</p>
        <p class="hub-name truncate" :title="hub.name">{{ hub.name }} hub</p>
      </div>
    </div>
    <nav aria-label="Pages">
      <RouterLink
        v-for="{ path, label, icon } in SECTIONS"
        :key="path"
        :to="path"
        class="block-link"
        :class="{ current: route.meta.section === path }"
        :aria-label="label"
      >
        <ElIcon :size="18"><component :is="icon" /></ElIcon>
        <span class="label">{{ label }}</span>
        <span v-if="path === '/review' && summary.data?.openReviewCount" class="badge label">
          {{ summary.data.openReviewCount }}
        </span>
      </RouterLink>
    </nav>
  </aside>
</template>

<style scoped>
.side-bar {
  position: sticky;
  top: 0;
  flex: none;
  width: 208px;
  height: 100vh;
  padding: 0 12px;
  overflow-y: auto;
  background: var(--header);
  color: var(--on-header);
}

.skip-link {
  position: absolute;
  top: 12px;
  padding: 10px 16px;
  border-radius: 10px;
  background: var(--surface);
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  height: var(--top-bar-height);
  margin: 4px 4px 12px;
}

.label {
  min-width: 0;
}

.product-name {
  font-size: 16px;
  font-weight: 700;
}

.hub-name {
  color: var(--on-header-variant);
  font-size: 13px;
}

nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  height: 44px;
  margin-bottom: 2px;
  padding: 0 13px;
  border-radius: 12px;
  color: var(--on-header-variant);
  font-weight: 500;
}

nav a:hover,
nav .current {
  background: color-mix(in srgb, var(--on-header) 12%, transparent);
  color: var(--on-header);
}

nav a:focus-visible {
  outline-color: var(--header-highlight);
}

.current .el-icon {
  color: var(--header-highlight);
}

.badge {
  margin-left: auto;
  padding: 0 7px;
  border-radius: 10px;
  background: var(--accent);
  color: var(--on-header);
  font-size: 12px;
  font-weight: 700;
}

@media (max-width: 1000px) {
  .side-bar {
    width: 68px;
  }

  .label {
    display: none;
  }
}
</style>
