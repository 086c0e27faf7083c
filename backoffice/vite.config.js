import vue from '@vitejs/plugin-vue';
import { defineConfig } from 'vite';

const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

export default defineConfig({
  base: '/backoffice/',
  plugins: [vue()],
  // One bundle: a tab stays open all day, and a lazy chunk would be missing after an upgrade.
  build: { chunkSizeWarningLimit: 1500 },
  server: {
    proxy: {
      '^/(auth|media|supervisor)/': apiUrl,
      '/events': { target: apiUrl, ws: true },
    },
  },
});
