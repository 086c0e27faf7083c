<script setup>
import { onMounted } from 'vue';
import { useRoute } from 'vue-router';

import { refreshToken } from '../api/commands';
import ShipmentDrawer from '../components/shipments/ShipmentDrawer.vue';
import { useSessionStore } from '../stores/session';
import SideBar from './SideBar.vue';
import TopBar from './TopBar.vue';

const route = useRoute();
const session = useSessionStore();

onMounted(async () => {
  const { token } = session;
  // A failed renewal needs no message: the current token stays valid until it expires.
  const credentials = await refreshToken().catch(() => null);
  if (credentials && session.token === token) session.startSession(credentials);
});
</script>

<template>
  <div class="layout">
    <SideBar class="screen-only" />
    <div class="content">
      <TopBar class="screen-only" />
      <main id="main" class="stack" tabindex="-1">
        <RouterView :key="route.path" />
      </main>
    </div>
    <ShipmentDrawer v-if="route.query.shipment" :task-id="String(route.query.shipment)" />
  </div>
</template>

<style scoped>
.layout {
  --top-bar-height: 64px;
  display: flex;
}

.content {
  flex: 1;
  min-width: 0;
}

main {
  outline: none;
}

@media screen {
  main {
    padding: 20px 24px;
  }
}
</style>
