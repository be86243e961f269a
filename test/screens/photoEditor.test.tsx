import { screen, waitFor } from '@testing-library/react-native';

import * as flattening from '@/services/photo/flattenPhoto';

import { createFakeServices } from '../support/fakeServices';
import { createSolidImage, mockImageFile } from '../support/images';
import { pressControl, renderApp, typeText } from '../support/renderApp';

const TEMPORARY_URI = 'file:///cache/photo.png';

async function importPhoto(bytes = createSolidImage(60, 80).encodeToBytes()) {
  const services = await createFakeServices();
  services.fileStore.temporaryFiles.set(TEMPORARY_URI, bytes);
  services.imagePicker.pickImage.mockResolvedValue(TEMPORARY_URI);
  mockImageFile(bytes);
  await renderApp(services);
  await pressControl('Photo');
  await pressControl('Choose from library');
  return services;
}

async function savePhoto() {
  await pressControl('Save');
  await typeText('Site name', 'Tanaka house');
  await pressControl('Save');
  await screen.findByText('Photo saved');
}

function expectNoTemporaryFile(fileStore) {
  return waitFor(() => expect(fileStore.temporaryFiles.size).toBe(0));
}

test.each([
  ['Centre line', 'Centre mark only, no plumb or level line'],
  ['Check plumb', 'No plumb check on this photo'],
])('%s says that a library photo has no level data', async (toolLabel, expectedTitle) => {
  await importPhoto();
  await pressControl(toolLabel);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(/A library photo.*has no level data/)).toBeOnTheScreen();
});

test('a corrupt image gives a message, and its temporary file is deleted on leaving', async () => {
  const { fileStore } = await importPhoto(Buffer.from('not an image'));

  expect(await screen.findByText('Could not open this photo')).toBeOnTheScreen();
  await pressControl('Close');
  await expectNoTemporaryFile(fileStore);
});

test('leaving an unsaved photo asks first, and only Discard deletes its file', async () => {
  const { fileStore } = await importPhoto();
  await screen.findByLabelText('Save');

  await pressControl('Go back');
  await pressControl('Keep editing');
  expect(fileStore.temporaryFiles.size).toBe(1);

  await pressControl('Go back');
  await pressControl('Discard');
  await expectNoTemporaryFile(fileStore);
});

test('saving leaves the editor without a question and deletes the temporary file', async () => {
  const { fileStore } = await importPhoto();
  await savePhoto();

  await expectNoTemporaryFile(fileStore);
  expect(fileStore.files.size).toBe(3);
});

test('the progress indicator is rendered before the encode starts', async () => {
  const { flattenPhoto } = flattening;
  let wasBusy = false;
  jest.spyOn(flattening, 'flattenPhoto').mockImplementationOnce((...args) => {
    wasBusy = screen.queryByRole('button', { name: 'Save', busy: true }) !== null;
    return flattenPhoto(...args);
  });
  await importPhoto();
  await savePhoto();

  expect(wasBusy).toBe(true);
});
