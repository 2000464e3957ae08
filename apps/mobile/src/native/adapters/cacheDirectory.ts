import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { RemoteFile } from '../files';

// Neither platform includes the caches directory in backups.
export const ROOT_DIRECTORY = `${CachesDirectoryPath}/files`;
export const DOWNLOAD_DIRECTORY = `${ROOT_DIRECTORY}/downloaded`;
export const PICKED_DIRECTORY = `${ROOT_DIRECTORY}/picked`;
export const SHARED_DIRECTORY = `${ROOT_DIRECTORY}/shared`;

// 60 characters of at most 4 bytes each fit the file systems' limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

/**
 * Creates `directory` and returns the path of `fileName` in it. Each file has its own directory so
 * that it keeps its name, which the share sheet shows.
 */
export async function prepareFilePath(directory: string, fileName: string): Promise<string> {
  await mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

/** `path` is created only once the download is complete. */
export async function downloadToPath(file: RemoteFile, path: string): Promise<void> {
  const partialPath = `${path}.part`;
  const { statusCode } = await downloadFile({
    fromUrl: file.url,
    toFile: partialPath,
    headers: file.headers,
    cacheable: false,
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`GET ${file.url} returned status ${statusCode}`);
  }
  await moveFile(partialPath, path);
}

/** Deletes a file, or a directory with its contents. `path` need not exist. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

/**
 * Replaces path separators, leading dots and `%`, which react-native-pdf decodes twice on iOS. A
 * long name keeps its end, which has the extension.
 */
function sanitizeFileName(fileName: string): string {
  const shortenedName = Array.from(fileName).slice(-MAX_FILE_NAME_LENGTH).join('');
  return shortenedName.replace(/[/\\:%]|^\.+|^$/g, '_');
}
