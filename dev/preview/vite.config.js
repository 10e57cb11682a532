// Builds the app for a browser through react-native-web. `/api` is proxied to the API server.
import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';

const projectRoot = path.resolve(import.meta.dirname, '../..');

// Libraries ship browser implementations as `.web.js` files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform(code, id) {
    const isProjectFile = id.endsWith('.js') && !id.includes('node_modules');
    return isProjectFile ? transformWithOxc(code, id, { lang: 'jsx' }) : null;
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: path.join(projectRoot, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [jsxInJsPlugin],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    dedupe: ['valibot'],
    extensions,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: path.join(projectRoot, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    fs: { allow: [projectRoot] },
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
      },
    },
  },
}));
