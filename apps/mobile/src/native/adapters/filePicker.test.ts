import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { deviceFilePicker } from './filePicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nodeFileSystem').createNodeFileSystem(),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const DOCUMENT_OPTIONS = { allowsMultiple: true, maxSizeBytes: 100 };

function writePickerCopy(name) {
  const filePath = path.join(CachesDirectoryPath, name);
  writeFileSync(filePath, 'content');
  return pathToFileURL(filePath).href;
}

beforeEach(() => keepLocalCopy.mockReset());

test('keeps a readable copy of a document whose provider reports no size', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'Q3 plan.txt', type: 'text/plain', size: null },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: writePickerCopy('Q3 plan.txt') },
  ]);

  const [file] = await deviceFilePicker.pickDocuments(DOCUMENT_OPTIONS);

  expect(file).toMatchObject({ name: 'Q3 plan.txt', sizeBytes: 'content'.length });
  expect(readFileSync(fileURLToPath(file.uri), 'utf8')).toBe('content');
});

test('lists an oversized document without copying it', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'film.mov', type: null, size: 101 }]);

  const files = await deviceFilePicker.pickDocuments(DOCUMENT_OPTIONS);

  expect(files).toMatchObject([{ name: 'film.mov', sizeBytes: 101 }]);
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('a cancelled document picker returns no files', async () => {
  pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await deviceFilePicker.pickDocuments(DOCUMENT_OPTIONS)).toEqual([]);
});

test('a cancelled photo picker returns no files', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await deviceFilePicker.pickPhotos({ maxCount: 5 })).toEqual([]);
});

test('replaces the generated name of a photo', async () => {
  const asset = { uri: writePickerCopy('A1B2.jpg'), fileName: 'A1B2.jpg', type: 'image/jpg' };
  launchImageLibrary.mockResolvedValue({ assets: [asset] });

  expect(await deviceFilePicker.pickPhotos({ maxCount: 5 })).toMatchObject([{ name: 'Photo.jpg' }]);
});

test('reports a device without a camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(deviceFilePicker.takePhoto()).rejects.toMatchObject({ reason: 'unavailable' });
});
