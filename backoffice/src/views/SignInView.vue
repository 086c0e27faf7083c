<script setup>
import { Lock, User } from '@element-plus/icons-vue';
import { useMutation } from '@tanstack/vue-query';
import { ElButton, ElForm, ElInput } from 'element-plus';
import { computed, reactive, useTemplateRef } from 'vue';

import { signIn } from '../api/commands';
import { getErrorMessage } from '../api/errors';
import logoUrl from '../assets/logo.svg';
import FormField from '../components/FormField.vue';
import NoticeBanner from '../components/NoticeBanner.vue';
import { useSessionStore } from '../stores/session';

const session = useSessionStore();
const form = useTemplateRef('form');
const values = reactive({ identifier: '', password: '' });

const { mutate, error, isSuccess, isPending } = useMutation({
  mutationFn: () => signIn(values),
  onSuccess(credentials) {
    if (credentials.user.role === 'supervisor') session.startSession(credentials);
  },
});

const alert = computed(() => {
  if (error.value) return { type: 'error', title: getErrorMessage(error.value) };
  if (isSuccess.value && !session.user) {
    return {
      type: 'error',
      title: 'The back office is for supervisors. Agents use the phone app.',
    };
  }
  return (
    session.hasExpired && {
      type: 'warning',
      title: 'Your session has ended. Sign in to return to your page.',
    }
  );
});

function submitForm() {
  form.value.validate((isValid) => {
    if (isValid) mutate();
  });
}
</script>

<template>
  <main class="sign-in">
    <section class="brand">
      <img :src="logoUrl" alt="" width="88" height="88" />
      <p class="product-name">Doorstamp</p>
      <p class="tagline">Pickups and deliveries, with proof</p>
    </section>
    <section class="stack panel">
      <header>
        <h1>Back office</h1>
        <p class="muted">Sign in with your supervisor account.</p>
      </header>
      <NoticeBanner v-if="alert" v-bind="alert" />
      <ElForm
        ref="form"
        :model="values"
        label-position="top"
        size="large"
        hide-required-asterisk
        @submit.prevent="submitForm"
      >
        <FormField name="identifier" label="Employee ID or e-mail" is-required>
          <ElInput
            v-model="values.identifier"
            :prefix-icon="User"
            autocomplete="username"
            autofocus
          />
        </FormField>
        <FormField name="password" label="Password" is-required>
          <ElInput
            v-model="values.password"
            :prefix-icon="Lock"
            autocomplete="current-password"
            show-password
          />
        </FormField>
        <ElButton type="primary" native-type="submit" :loading="isPending">Sign in</ElButton>
      </ElForm>
      <p class="muted">Forgot your password? Another supervisor of your hub can reset it.</p>
    </section>
  </main>
</template>

<style scoped>
.sign-in {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  min-height: 100vh;
}

.brand {
  display: grid;
  place-content: center;
  justify-items: center;
  margin: 16px;
  padding: 32px;
  border-radius: 24px;
  background: var(--header);
  color: var(--on-header);
}

.product-name {
  margin-top: 20px;
  font-size: 40px;
  font-weight: 700;
  letter-spacing: -0.03em;
  line-height: 52px;
}

.tagline {
  color: var(--on-header-variant);
  font-size: 16px;
}

.panel {
  place-self: center;
  width: min(100%, 420px);
  padding: 24px;
}

h1 {
  font-size: 26px;
  letter-spacing: -0.02em;
  line-height: 36px;
}

.el-button {
  width: 100%;
}
</style>
