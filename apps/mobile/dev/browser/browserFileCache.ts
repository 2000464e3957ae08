import { clear, createStore, del, get, set } from 'idb-keyval';

import type { FileCache, RemoteFile } from '../../src/native/files';
import { fetchBlob } from './fetchBlob';

const blobStore = createStore('branchlight-files', 'blobs');

export const browserFileCache: FileCache = {
  async loadFile(file) {
    const blob = (await get<Blob>(file.url, blobStore)) ?? (await downloadIntoCache(file));
    return { uri: URL.createObjectURL(blob), name: file.name, mimeType: file.mimeType };
  },
  deleteFile: (url) => del(url, blobStore),
  // The preview shares a file as a browser download, and keeps no copy.
  deleteSharedFile: () => Promise.resolve(),
  clear: () => clear(blobStore),
};

async function downloadIntoCache(file: RemoteFile): Promise<Blob> {
  const blob = await fetchBlob(file.url, file.headers);
  await set(file.url, blob, blobStore);
  return blob;
}
