/** `sharedFiles` lists the name and the content of each file from the fake `PdfRenderer`. */
export function createFakeShareSheet(fileStore) {
  const sharedFiles = [];
  return {
    sharedFiles,
    sharePdf: jest.fn(async ({ uri, fileName }) => {
      sharedFiles.push({ fileName, html: fileStore.files.get(uri).toString() });
    }),
  };
}
