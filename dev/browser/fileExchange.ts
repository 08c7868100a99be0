import { getDocumentAsync } from 'expo-document-picker';

import type { FileExchange } from '@/services/appServices';

/** Object URLs are the browser's equivalent of the copies in a phone's cache. */
const objectUrls: string[] = [];

/** Picks with the browser's file dialog, and downloads in place of the share sheet. */
export const browserFileExchange: FileExchange = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    const files = (assets ?? []).map(({ name, uri, size = 0 }) => ({ name, uri, sizeBytes: size }));
    objectUrls.push(...files.map(({ uri }) => uri));
    return files;
  },

  async readBytes({ uri }) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },

  async shareCsv(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    objectUrls.push(link.href);
  },

  async clearCachedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
