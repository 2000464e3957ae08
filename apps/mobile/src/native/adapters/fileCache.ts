import { exists, moveFile } from '@dr.pogodin/react-native-fs';
import { v5 as deriveUuid } from 'uuid';

import type { FileCache } from '../files';
import {
  convertPathToUri,
  deleteAllFiles,
  downloadToNewPath,
  prepareFilePath,
} from './cacheDirectory';

export const deviceFileCache: FileCache = {
  async loadFile(file) {
    const path = await prepareFilePath(file.name, deriveUuid(file.url, deriveUuid.URL));
    if (!(await exists(path))) {
      await moveFile(await downloadToNewPath(file), path);
    }
    return { uri: convertPathToUri(path), name: file.name, mimeType: file.mimeType };
  },
  clear: deleteAllFiles,
};
