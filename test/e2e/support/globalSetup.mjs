import { startPreviewServer } from './previewServer.mjs';

/** Set PREVIEW_URL to test against a running `npm run dev` instead of a fresh build. */
export default async function startServer() {
  if (!process.env.PREVIEW_URL) {
    globalThis.previewServer = await startPreviewServer();
    process.env.PREVIEW_URL = globalThis.previewServer.url;
  }
}
