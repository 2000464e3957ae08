import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { CachesDirectoryPath, downloadFile } from '@dr.pogodin/react-native-fs';

import { deviceFileCache } from './fileCache';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nodeFileSystem').createNodeFileSystem(),
);

const FILE_URL = 'http://127.0.0.1/attachments/1';

function mockDownload(statusCode, body) {
  downloadFile.mockImplementation(({ toFile }) => {
    writeFileSync(toFile, body);
    return { promise: Promise.resolve({ statusCode }) };
  });
}

async function loadFilePath(name = 'plan.pdf') {
  const remoteFile = {
    url: FILE_URL,
    headers: {},
    name,
    mimeType: 'application/pdf',
  };
  const { uri } = await deviceFileCache.loadFile(remoteFile);
  return fileURLToPath(uri);
}

beforeEach(async () => {
  downloadFile.mockClear();
  mockDownload(200, 'content');
  await deviceFileCache.clear();
});

test('downloads a file once', async () => {
  await loadFilePath();
  await loadFilePath();

  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('does not cache an error response', async () => {
  mockDownload(503, 'error body');
  await expect(loadFilePath()).rejects.toThrow('503');

  mockDownload(200, 'content');

  expect(readFileSync(await loadFilePath(), 'utf8')).toBe('content');
});

test('keeps a name that has URI delimiters', async () => {
  const name = 'Q3 #2 résumé?.pdf';

  expect(path.basename(await loadFilePath(name))).toBe(name);
});

test('a path is unchanged by a second percent-decoding', async () => {
  const filePath = await loadFilePath('50% of Q3%20plan.pdf');

  expect(decodeURIComponent(filePath)).toBe(filePath);
});

test.each(['../../../outside.pdf', '..', '', `${'計'.repeat(200)}.pdf`])(
  'stores unsafe name %# inside the cache',
  async (name) => {
    const filePath = await loadFilePath(name);

    expect(path.resolve(filePath, '../../..')).toBe(path.join(CachesDirectoryPath, 'files'));
  },
);

test('deleteFile deletes the download of a URL', async () => {
  const filePath = await loadFilePath();

  await deviceFileCache.deleteFile(FILE_URL);

  expect(existsSync(filePath)).toBe(false);
});

test('clear deletes downloaded files', async () => {
  const filePath = await loadFilePath();

  await deviceFileCache.clear();

  expect(existsSync(filePath)).toBe(false);
});
