import { createFlatPose, createUprightPose } from '../../dev/poses';
import { expectUnobscured } from './support/expectUnobscured';
import { openMeasure, saveToNewSite } from './support/measure';
import { openApp } from './support/openApp';
import { expectText, restartApp, tapButton } from './support/phone';

const SYSTEM_BAR_INSETS = { top: 24, bottom: 48 };

async function openMeasureWithInsets(upVector) {
  const page = await openApp();
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
  await restartApp(page);
  await openMeasure(page, upVector);
  return page;
}

/** Waits until `element` is at least `minimumWidth` wide; fails on timeout. */
function expectMinimumWidth(page, element, minimumWidth) {
  return page.waitForFunction(
    query => query.element.getBoundingClientRect().width >= query.minimumWidth,
    { element, minimumWidth },
  );
}

describe('on a small screen with system bars', () => {
  test('the controls of a pose without a reading are not clipped', async () => {
    const page = await openMeasureWithInsets(createUprightPose());
    await expectUnobscured(page, '[aria-label="Use Angle mode"]');

    await tapButton(page, 'Use Angle mode');
    await expectText(page, 'A long edge');

    await expectUnobscured(page, '[aria-label="A long edge"]');
  });

  test('the gauge is at least 120 points wide', async () => {
    const page = await openMeasureWithInsets(createFlatPose());

    const gauge = page.locator('svg', { has: page.getByTestId('level-ring') });

    await expectMinimumWidth(page, await gauge.elementHandle(), 120);
  });

  test('the Undo toast covers neither the badge nor X and Y', async () => {
    const page = await openMeasureWithInsets(createFlatPose(1.2));
    await saveToNewSite(page);

    const toastBox = await page.getByTestId('toast').boundingBox();

    for (const testId of ['judgment-badge', 'reading-x', 'reading-y']) {
      const { y, height } = await page.getByTestId(testId).boundingBox();
      expect(y + height).toBeLessThanOrEqual(toastBox.y);
    }
  });
});
