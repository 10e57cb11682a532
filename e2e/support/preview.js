// Builds the browser preview, and serves the build in front of an API server.
import path from 'node:path';
import { build, preview } from 'vite';

const configFile = path.resolve(import.meta.dirname, '../../dev/preview/vite.config.js');

/** `viteOptions` override the preview's configuration. */
export async function buildPreview(viteOptions) {
  await build({ configFile, logLevel: 'error', ...viteOptions });
}

export async function startPreviewServer(apiUrl, viteOptions) {
  const server = await preview({
    configFile,
    logLevel: 'silent',
    server: { proxy: { '/api/': { target: apiUrl } } },
    preview: { port: 0 },
    ...viteOptions,
  });
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}
