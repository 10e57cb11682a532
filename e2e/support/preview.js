// Builds the browser preview, and serves the build in front of an API server.
import path from 'node:path';
import { build, preview } from 'vite';

const configFile = path.resolve(import.meta.dirname, '../../dev/preview/vite.config.js');

export async function buildPreview() {
  await build({ configFile, logLevel: 'error' });
}

export async function startPreviewServer(apiUrl) {
  const server = await preview({
    configFile,
    logLevel: 'silent',
    server: { proxy: { '/api/': { target: apiUrl } } },
    preview: { port: 0 },
  });
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}
