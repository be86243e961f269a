import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { preview } from 'vite';

const CONFIG_FILE = 'dev/vite.config.mjs';

/** Builds the preview with production React and serves it on a free loopback port. */
export async function startPreviewServer() {
  const outDir = await mkdtemp(join(tmpdir(), 'shinzumi-preview-'));
  // A child process, because Jest sets NODE_ENV to "test". Unminified, so that components keep their names.
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config',
      CONFIG_FILE,
      '--outDir',
      outDir,
      '--minify',
      'false',
    ],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
  const server = await preview({
    configFile: CONFIG_FILE,
    build: { outDir },
    preview: { port: 0 },
    logLevel: 'error',
  });
  return {
    url: server.resolvedUrls.local[0],
    async stopServer() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
