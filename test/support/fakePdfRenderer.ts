/** Stores each report's HTML in `fileStore` in place of a PDF, so that full storage fails it. */
export function createFakePdfRenderer(fileStore) {
  return {
    renderPdf: jest.fn(async (html, fileName) => {
      const uri = `reports/${fileName}`;
      await fileStore.writeFile(uri, Buffer.from(html).toString('base64'));
      return { uri, fileName };
    }),
    deleteExport: ({ uri }) => fileStore.deleteFile(uri),
    deleteExports: jest.fn(async () => {
      await Promise.all((await fileStore.listFiles('reports')).map(fileStore.deleteFile));
    }),
  };
}
