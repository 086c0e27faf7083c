<script setup>
import { useTitle } from '@vueuse/core';
import { watch } from 'vue';
import { useRoute } from 'vue-router';

import { queryClient } from './api/queryClient';
import MainLayout from './layouts/MainLayout.vue';
import { useSessionStore } from './stores/session';
import SignInView from './views/SignInView.vue';

const route = useRoute();
const session = useSessionStore();

useTitle(() => (session.user ? route.meta.title : 'Sign in') ?? 'Loading', {
  titleTemplate: '%s · Doorstamp',
});

// The next supervisor may belong to another hub.
watch(
  () => session.user?.id,
  () => queryClient.clear(),
);
</script>

<template>
  <!-- Sign-in has no route of its own, so the requested page and its filters survive it. -->
  <MainLayout v-if="session.user" :key="session.user.id" />
  <SignInView v-else />
</template>
