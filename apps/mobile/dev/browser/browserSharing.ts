import type { Sharing } from '../../src/native/sharing';
import { fetchBlob } from './fetchBlob';

/** Saves what is shared as a download, because desktop browsers have no common share sheet. */
export const browserSharing: Sharing = {
  shareText: (text) =>
    browserSharing.shareTextFile({ name: 'Branchlight.txt', mimeType: 'text/plain', text }),
  shareTextFile({ name, mimeType, text }) {
    saveBlob(new Blob([text], { type: mimeType }), name);
    return Promise.resolve();
  },
  shareLocalFile: async (file) => saveBlob(await fetchBlob(file.uri), file.name),
  shareRemoteFile: async (file) => saveBlob(await fetchBlob(file.url, file.headers), file.name),
};

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
