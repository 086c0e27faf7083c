import { StorageSerializers, useLocalStorage } from '@vueuse/core';
import { defineStore } from 'pinia';
import { computed, ref } from 'vue';

export const useSessionStore = defineStore('session', () => {
  const credentials = useLocalStorage('doorstamp.backoffice.session', null, {
    serializer: StorageSerializers.object,
  });
  const hasExpired = ref(false);

  const token = computed(() => credentials.value?.token);
  /** @type {import('vue').ComputedRef<import('../../../src/api/schema').UserResponse | undefined>} */
  const user = computed(() => credentials.value?.user);

  function startSession(newCredentials) {
    credentials.value = newCredentials;
    hasExpired.value = false;
  }

  function endSession() {
    credentials.value = null;
  }

  /** Ignores a late 401 for a token that a password change or a new sign-in has replaced. */
  function expireSession(rejectedToken) {
    if (rejectedToken !== token.value) return;
    endSession();
    hasExpired.value = true;
  }

  return { token, user, hasExpired, startSession, endSession, expireSession };
});
