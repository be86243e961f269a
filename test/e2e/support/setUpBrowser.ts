import { launchChromium } from '../../../dev/launchChromium';

beforeAll(async () => {
  globalThis.browser = await launchChromium();
});

afterEach(async () => {
  const contexts = globalThis.browser.contexts();
  const pages = contexts.flatMap(context => context.pages());
  const pageErrors = (await Promise.all(pages.map(page => page.pageErrors()))).flat();
  await Promise.all(contexts.map(context => context.close()));
  if (pageErrors.length > 0) {
    throw new Error(
      `uncaught errors in the page:\n${pageErrors.map(error => error.stack).join('\n')}`,
    );
  }
});

afterAll(() => globalThis.browser.close());
