import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { Sharing } from '../sharing';
import { convertPathToUri, downloadToNewPath, prepareFilePath } from './cacheDirectory';

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async shareTextFile({ name, mimeType, text }) {
    const path = await prepareFilePath(name);
    await writeFile(path, text, 'utf8');
    await shareFileUri(convertPathToUri(path), mimeType);
  },
  shareLocalFile: (file) => shareFileUri(file.uri, file.mimeType),
  async shareRemoteFile(file) {
    await shareFileUri(convertPathToUri(await downloadToNewPath(file)), file.mimeType);
  },
};

async function shareFileUri(uri: string, mimeType: string): Promise<void> {
  await Share.open({ url: uri, type: mimeType, failOnCancel: false });
}
