export const SMALL_SCREEN = { width: 360, height: 640 };
export const LARGE_SCREEN = { width: 430, height: 932 };

const ACTION_TIMEOUT_MS = 30_000;

function waitForStartup(page) {
  return page.getByRole('tab', { name: 'Sites' }).waitFor();
}

/** Opens a fresh installation of the app. `contextOptions` are Playwright's. */
export async function openPhone(browser, url, contextOptions = {}) {
  const context = await browser.newContext({ viewport: SMALL_SCREEN, ...contextOptions });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto(url);
  await waitForStartup(page);
  return page;
}

export async function restartApp(page) {
  await page.reload();
  await waitForStartup(page);
}

export function setUpVector(page, upVector) {
  return page.evaluate(vector => window.devControls.setUpVector(vector), upVector);
}

export function setSwitches(page, switches) {
  return page.evaluate(values => window.devControls.setSwitches(values), switches);
}

export function pressBackButton(page) {
  return page.evaluate(() => window.devControls.pressBackButton());
}

/** Calls a method of the app's `RecordStore` inside the page. */
export function callStore(page, methodName, ...args) {
  return page.evaluate(
    call => window.devControls.services.recordStore[call.methodName](...call.args),
    { methodName, args },
  );
}

export function listMeasurements(page) {
  return callStore(page, 'listMeasurements', {}, { offset: 0, limit: 1000 });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Waits until `text`, a substring or a pattern, is visible in the app; fails on timeout. */
export function expectText(page, text) {
  return page.locator('#phone').getByText(text).filter({ visible: true }).first().waitFor();
}
