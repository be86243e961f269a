import { createFlatPose } from '../../dev/poses';
import { openMeasure } from './support/measure';
import { openApp } from './support/openApp';
import {
  expectText,
  fillField,
  listMeasurements,
  openTab,
  restartApp,
  tapButton,
} from './support/phone';

async function openAppWithVoiceMemo() {
  const page = await openApp();
  await openMeasure(page, createFlatPose());
  await tapButton(page, 'Save…');
  await fillField(page, 'Site name', 'Tanaka house');
  await tapButton(page, 'Record voice memo');
  await expectText(page, /^(?!0:00)\d:\d\d \/ 2:00$/);
  await tapButton(page, 'Save');
  await expectText(page, 'Saved #1');
  return page;
}

async function playAfterRestart(page) {
  await restartApp(page);
  await openTab(page, 'Sites');
  await page.getByTestId('site-row').click();
  await page.getByTestId('measurement-row').click();
  await tapButton(page, 'Play voice memo');
}

test('a saved voice memo plays to its end after a restart', async () => {
  const page = await openAppWithVoiceMemo();

  await playAfterRestart(page);

  // The stopped player shows the duration only once it has decoded the file.
  await expectText(page, /^(?!0:00)\d:\d\d$/);
});

test('a corrupt voice memo gives a message', async () => {
  const page = await openAppWithVoiceMemo();
  const [{ audioPath }] = await listMeasurements(page);
  await page.evaluate(
    path => window.devControls.services.fileStore.writeFile(path, 'AAAA'),
    audioPath,
  );

  await playAfterRestart(page);

  await expectText(page, 'This voice memo could not be played');
});
