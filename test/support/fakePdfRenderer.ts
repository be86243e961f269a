export function createFakePdfRenderer() {
  return { deleteExports: jest.fn(async () => {}) };
}
