import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '@/services/appServices';

/** expo-document-picker copies each picked file into this cache directory on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const EXPORT_DIRECTORY_NAME = 'Exports';

export const nativeFileExchange: FileExchange = {
  async pickFiles() {
    // Android providers report many MIME types for CSV, so a text/csv filter disables valid files.
    const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
    // A provider may omit the size or report a wrong one, so the size is read from the copy.
    return (assets ?? []).map(({ name, uri }) => ({ name, uri, sizeBytes: new File(uri).size }));
  },

  readBytes: ({ uri }) => new File(uri).bytes(),

  async shareCsv(fileName, text) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The file stays in the cache: on Android the receiving app reads it after this resolves.
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async clearCachedFiles() {
    for (const directoryName of [PICKER_DIRECTORY_NAME, EXPORT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
