import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeFileExchange } from './fileExchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Makes the picker return a cached copy of bets.csv, with no size, as some providers do. */
function stubPickedFile(content) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.csv');
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'bets.csv', uri: file.uri }],
  });
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

describe('pickFiles', () => {
  it('offers several files of any type', async () => {
    stubPickedFile('');

    await nativeFileExchange.pickFiles();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', multiple: true });
  });

  it('returns no files when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFileExchange.pickFiles()).toEqual([]);
  });

  it("returns the original name and the copy's size", async () => {
    const { uri } = stubPickedFile('date');

    expect(await nativeFileExchange.pickFiles()).toEqual([{ name: 'bets.csv', uri, sizeBytes: 4 }]);
  });
});

describe('readBytes', () => {
  it('returns Shift_JIS bytes undecoded', async () => {
    stubPickedFile(Uint8Array.of(0x92, 0x86));
    const [file] = await nativeFileExchange.pickFiles();

    expect([...(await nativeFileExchange.readBytes(file))]).toEqual([0x92, 0x86]);
  });
});

describe('shareCsv', () => {
  it('shares the file under its name, as CSV', async () => {
    await nativeFileExchange.shareCsv('hanasa.csv', 'date');

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/hanasa\.csv$/), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('writes UTF-8 and keeps the BOM', async () => {
    await nativeFileExchange.shareCsv('hanasa.csv', '\uFEFF中');

    expect([...(await getSharedFile().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xe4, 0xb8, 0xad]);
  });

  it('replaces an earlier export with the same name', async () => {
    await nativeFileExchange.shareCsv('hanasa.csv', 'first export');
    await nativeFileExchange.shareCsv('hanasa.csv', 'second');

    expect(await getSharedFile().text()).toBe('second');
  });
});

describe('clearCachedFiles', () => {
  it('removes a picked copy', async () => {
    const file = stubPickedFile('date');

    await nativeFileExchange.clearCachedFiles();

    expect(file.exists).toBe(false);
  });

  it('removes an export', async () => {
    await nativeFileExchange.shareCsv('hanasa.csv', 'date');

    await nativeFileExchange.clearCachedFiles();

    expect(getSharedFile().exists).toBe(false);
  });

  it('resolves when the cache is already clear', async () => {
    await nativeFileExchange.clearCachedFiles();

    await expect(nativeFileExchange.clearCachedFiles()).resolves.toBeUndefined();
  });
});
