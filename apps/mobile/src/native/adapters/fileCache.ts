import { exists } from '@dr.pogodin/react-native-fs';
import { v5 as deriveUuid } from 'uuid';

import type { FileCache } from '../files';
import {
  convertPathToUri,
  deletePath,
  DOWNLOAD_DIRECTORY,
  downloadToPath,
  prepareFilePath,
  ROOT_DIRECTORY,
  SHARED_DIRECTORY,
} from './cacheDirectory';

export const deviceFileCache: FileCache = {
  async loadFile(file) {
    const path = await prepareFilePath(getFileDirectory(file.url), file.name);
    if (!(await exists(path))) {
      await downloadToPath(file, path);
    }
    return { uri: convertPathToUri(path), name: file.name, mimeType: file.mimeType };
  },
  deleteFile: (url) => deletePath(getFileDirectory(url)),
  deleteSharedFile: () => deletePath(SHARED_DIRECTORY),
  clear: () => deletePath(ROOT_DIRECTORY),
};

function getFileDirectory(url: string): string {
  return `${DOWNLOAD_DIRECTORY}/${deriveUuid(url, deriveUuid.URL)}`;
}
