import { createRequire } from 'node:module';
import { json } from 'node:stream/consumers';

// Loaded at run time, because Vite bundles its configuration's imports as an ES module.
const requireModule = createRequire(import.meta.url);
const { launchChromium } = requireModule('./launchChromium.js');
const { printHtml } = requireModule('./printHtml.js');

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost|\[::1\]):\d+$/;

function isPreviewRequest({ method, headers, socket }) {
  return (
    method === 'POST' &&
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress) &&
    LOOPBACK_HOST_PATTERN.test(headers.host) &&
    headers.origin === `http://${headers.host}`
  );
}

async function printInNewBrowser(job) {
  const browser = await launchChromium();
  try {
    return await printHtml(browser, job);
  } finally {
    await browser.close();
  }
}

async function handlePrintRequest(request, response) {
  response.setHeader('Content-Type', 'text/plain');
  if (!isPreviewRequest(request)) {
    response.writeHead(403).end('expected a same-origin POST from a loopback address');
    return;
  }
  try {
    response.end(await printInNewBrowser(await json(request)));
  } catch (error) {
    response.writeHead(500).end(error.message);
  }
}

function addPrintEndpoint(server) {
  server.middlewares.use('/print', handlePrintRequest);
}

/** Serves POST /print, which stands in for the phone's web view. */
export function createPrintPlugin() {
  return {
    name: 'print-endpoint',
    configureServer: addPrintEndpoint,
    configurePreviewServer: addPrintEndpoint,
  };
}
