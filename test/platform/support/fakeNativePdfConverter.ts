import { dirname, join } from 'node:path/posix';

import { createFakeNativeFileSystem } from './fakeNativeFileSystem';

/** The native modules of html-to-pdf, as in PdfConverter.kt and HtmlToPdf.mm, and of its file system. */
export function createFakeNativePdfConverter(platform) {
  const { nativeModule, disk, files, temporaryDirectoryPath } =
    createFakeNativeFileSystem(platform);

  const ReactNativeFs = {
    ...nativeModule,
    getFSInfo: async () => ({ freeSpace: disk.isFull ? 0 : 1e9 }),
    async mkdir(path) {
      await nativeModule.mkdir(dirname(path));
      await nativeModule.mkdir(path);
    },
    async unlink(path) {
      await nativeModule.unlink(path);
      [...files.keys()].filter(key => dirname(key) === path).forEach(key => files.delete(key));
    },
  };

  const convert = jest.fn(async ({ html, fileName }) => {
    const filePath = join(
      temporaryDirectoryPath,
      `${fileName}${platform === 'android' ? 8214 : ''}.pdf`,
    );
    if (platform === 'android') {
      files.set(filePath, '').set(`${filePath}.html`, html);
    }
    if (!disk.isFull) {
      files.set(filePath, html);
    } else if (platform === 'android') {
      throw Object.assign(new Error('Please retry'), { code: 'PDF_WRITE_FAILED' });
    }
    return { filePath, numberOfPages: '1', base64: '' };
  });

  return { nativeModules: { ReactNativeFs, HtmlToPdf: { convert } }, convert, disk, files };
}
