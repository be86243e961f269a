import type { ImagePicker } from '@/types/services';

/** The browser's file chooser stands in for the photo library. */
export const imagePicker: ImagePicker = {
  pickImage: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
      });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? URL.createObjectURL(file) : null);
      });
      input.click();
    }),
};
