import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const ASSETS = {
  android: {
    uri: 'file:///data/user/0/app.shinzumi/cache/rn_image_picker_lib_temp_7f3a.jpg',
    originalPath: '/storage/emulated/0/DCIM/Camera/IMG_0001.jpg',
    type: 'image/jpeg',
  },
  ios: {
    uri: 'file:///var/mobile/Containers/Data/Application/5C1E/tmp/7F3A.jpg',
    type: 'image/jpg',
  },
};

function setUpPicker(platform, response) {
  const launchImageLibrary = jest.fn((_options, callback) => callback(response));
  const imagePicker = loadAdapter('imagePicker', platform, { ImagePicker: { launchImageLibrary } });
  return { imagePicker, launchImageLibrary };
}

describe.each(PLATFORMS)('imagePicker on %s', platform => {
  test('resolves to the URI of the temporary copy', async () => {
    const asset = { ...ASSETS[platform], fileSize: 2_400_000, width: 3024, height: 4032 };
    const { imagePicker } = setUpPicker(platform, { assets: [asset] });

    expect(await imagePicker.pickImage()).toBe(asset.uri);
  });

  test('resolves to null when the user cancels', async () => {
    const { imagePicker } = setUpPicker(platform, { didCancel: true });

    expect(await imagePicker.pickImage()).toBeNull();
  });

  test('requests one re-encoded photo of at most 4096 px, without library permission', async () => {
    const { imagePicker, launchImageLibrary } = setUpPicker(platform, { didCancel: true });

    await imagePicker.pickImage();

    expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: 4096,
      maxHeight: 4096,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
      includeExtra: false,
    });
  });
});

test.each([
  ['android', 'an error', { errorCode: 'others', errorMessage: 'Unsupported file type' }],
  ['android', 'an empty copy', { assets: [{ ...ASSETS.android, fileSize: 0 }] }],
  ['ios', 'an error', { errorCode: 'others' }],
  ['ios', 'an unwritten copy', { assets: [{ ...ASSETS.ios, width: 0, height: 0 }] }],
])(
  'imagePicker on %s rejects %s with a message for the user',
  async (platform, _name, response) => {
    const { imagePicker } = setUpPicker(platform, response);

    await expect(imagePicker.pickImage()).rejects.toMatchObject({ name: 'UserFacingError' });
  },
);
