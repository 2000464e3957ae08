import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';
import {
  convertPathToUri,
  deletePath,
  downloadToPath,
  prepareFilePath,
  SHARED_DIRECTORY,
} from './cacheDirectory';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareTextFile({ name, mimeType, text }) {
    const path = await prepareSharedFilePath(name);
    await writeFile(path, text, 'utf8');
    await shareFileUri(convertPathToUri(path), mimeType);
  },
  shareLocalFile: (file) => shareFileUri(file.uri, file.mimeType),
  async shareRemoteFile(file) {
    const path = await prepareSharedFilePath(file.name);
    await downloadToPath(file, path);
    await shareFileUri(convertPathToUri(path), file.mimeType);
  },
};

/** The receiving app reads a file after the sheet has closed, so it stays until the next share. */
async function prepareSharedFilePath(fileName: string): Promise<string> {
  await deletePath(SHARED_DIRECTORY);
  return prepareFilePath(SHARED_DIRECTORY, fileName);
}

async function shareFileUri(uri: string, mimeType: string): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
