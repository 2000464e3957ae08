import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';

import type { RemoteFile } from '../files';

// Neither platform includes the caches directory in backups.
const ROOT_DIRECTORY = `${CachesDirectoryPath}/files`;

// 60 characters of at most 4 bytes each fit the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

/**
 * Creates the directory `directoryName` and returns the path of `fileName` in it. Each file has its
 * own directory so that it keeps its name, which the share sheet shows.
 */
export async function prepareFilePath(
  fileName: string,
  directoryName: string = createUuid(),
): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${directoryName}`;
  await mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

/** Downloads to a new path, so that an interrupted download never replaces a complete file. */
export async function downloadToNewPath(file: RemoteFile): Promise<string> {
  const path = await prepareFilePath(file.name);
  const { statusCode } = await downloadFile({
    fromUrl: file.url,
    toFile: path,
    headers: file.headers,
    cacheable: false,
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`GET ${file.url} returned status ${statusCode}`);
  }
  return path;
}

export async function deleteAllFiles(): Promise<void> {
  if (await exists(ROOT_DIRECTORY)) {
    await unlink(ROOT_DIRECTORY);
  }
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

/** Replaces path separators and leading dots. A long name keeps its end, which has the extension. */
function sanitizeFileName(fileName: string): string {
  const shortenedName = Array.from(fileName).slice(-MAX_FILE_NAME_LENGTH).join('');
  return shortenedName.replace(/[/\\:]|^\.+|^$/g, '_');
}
