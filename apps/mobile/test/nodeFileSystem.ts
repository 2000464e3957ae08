// Replaces @dr.pogodin/react-native-fs in adapter tests, with real files in a temporary directory.
import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createNodeFileSystem() {
  const cachesDirectory = mkdtempSync(path.join(tmpdir(), 'branchlight-caches-'));
  afterAll(() => fs.rm(cachesDirectory, { recursive: true }));

  return {
    CachesDirectoryPath: cachesDirectory,
    downloadFile: jest.fn(),
    exists: (filePath: string) => Promise.resolve(existsSync(filePath)),
    mkdir: (directory: string) => fs.mkdir(directory, { recursive: true }),
    moveFile: fs.rename,
    stat: fs.stat,
    unlink: (filePath: string) => fs.rm(filePath, { recursive: true }),
  };
}
