import { loadAdapter, PLATFORMS } from './support/loadAdapter';

const FILE = { uri: 'file:///cache/reports/1/A_B_%20%232_.pdf', fileName: 'A_B_ #2_.pdf' };

describe.each(PLATFORMS)('shareSheet on %s', platform => {
  function loadShareSheet(open) {
    const RNShare = { open, getConstants: () => ({}), isBase64File: async () => false };
    return loadAdapter('shareSheet', platform, { RNShare });
  }

  test('shares the encoded URI as a PDF, without a file name option', async () => {
    const open = jest.fn(async () => ({ success: true }));

    await loadShareSheet(open).sharePdf(FILE);

    expect(open).toHaveBeenCalledWith({
      ...(platform === 'ios' ? { urls: [FILE.uri] } : { url: FILE.uri }),
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('escapes the punctuation that hides the file type from Android', async () => {
    const open = jest.fn(async () => ({ success: true }));

    await loadShareSheet(open).sharePdf({ uri: "file:///cache/O'Brien!~.pdf" });

    const [{ url, urls }] = open.mock.calls[0];
    expect(url ?? urls[0]).toBe('file:///cache/O%27Brien%21%7e.pdf');
  });

  test('resolves when the user cancels', async () => {
    const message = platform === 'ios' ? '' : 'CANCELED';
    const shareSheet = loadShareSheet(async () => ({ success: false, message }));

    await expect(shareSheet.sharePdf(FILE)).resolves.toBeUndefined();
  });

  test('reports a failure to the user', async () => {
    const shareSheet = loadShareSheet(() => Promise.reject(new Error('activityError')));

    await expect(shareSheet.sharePdf(FILE)).rejects.toThrow('The PDF could not be shared');
  });
});
