import path from 'node:path';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { APP_SOURCE, createWorkletsPlugin, LIBRARY_SOURCE } from './workletsPlugin.mts';

// React Native libraries ship their browser implementation as `.web.*` files, and JSX in `.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  const address = {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
  };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(import.meta.dirname, '../../../../node_modules/.vite'),
    clearScreen: false,
    plugins: [createWorkletsPlugin([APP_SOURCE, LIBRARY_SOURCE]), react()],
    define: { ...define, 'import.meta.env.API_PORT': process.env.API_PORT ?? '8000' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin([LIBRARY_SOURCE])],
        transform: { define },
        resolve: { extensions },
        moduleTypes,
      },
    },
    build: {
      rolldownOptions: { moduleTypes, checks: { bundlerTimings: false } },
      chunkSizeWarningLimit: 4000,
    },
    server: address,
    preview: address,
  };
});
