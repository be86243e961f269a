import { openPhone } from './phone';

/** Opens a fresh installation, which is closed after the test. An uncaught page error fails the test. */
export function openApp(contextOptions) {
  return openPhone(globalThis.browser, process.env.PREVIEW_URL, contextOptions);
}
