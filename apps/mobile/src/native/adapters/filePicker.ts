import { moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';

import { CameraError, type FilePicker, type LocalFile, type PickedFile } from '../files';
import {
  convertPathToUri,
  convertUriToPath,
  deletePath,
  PICKED_DIRECTORY,
  prepareFilePath,
} from './cacheDirectory';

// Converts HEIC to JPEG and keeps a 48-megapixel photo far below the upload limit.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 3072,
  maxHeight: 3072,
  quality: 0.9,
};

export const deviceFilePicker: FilePicker = {
  async takePhoto() {
    // Android's camera app needs no permission. On iOS the picker shows a black view after a denial.
    if (Platform.OS === 'ios' && (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED) {
      throw new CameraError('permissionDenied');
    }
    return importPhotos(await launchCamera(PHOTO_OPTIONS));
  },

  async pickPhotos({ maxCount }) {
    return importPhotos(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount }));
  },

  async pickDocuments({ allowsMultiple, maxSizeBytes }) {
    try {
      const documents = await pick({ allowMultiSelection: allowsMultiple });
      return await Promise.all(documents.map((picked) => importDocument(picked, maxSizeBytes)));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },

  createUploadForm(file) {
    const form = new FormData();
    // React Native's FormData reads a part from `uri`, which the DOM's types do not describe.
    form.append('file', { uri: file.uri, name: file.name, type: file.mimeType } as unknown as Blob);
    return Promise.resolve(form);
  },

  releaseFile: (file) => deletePath(convertUriToPath(file.uri)),
};

function importPhotos(response: ImagePickerResponse): Promise<PickedFile[]> {
  if (response.errorCode === 'camera_unavailable') {
    throw new CameraError('unavailable');
  }
  if (response.errorCode) {
    throw new Error(`Image picker failed: ${response.errorMessage ?? response.errorCode}`);
  }
  // An asset's `fileName` is a generated id, which means nothing to the user or the model.
  const photos = (response.assets ?? []).flatMap(({ uri, type = 'image/jpeg' }) =>
    uri ? [{ uri, name: `Photo.${type.replace('image/', '')}`, mimeType: type }] : [],
  );
  return Promise.all(photos.map(moveIntoCache));
}

async function importDocument(
  picked: DocumentPickerResponse,
  maxSizeBytes: number,
): Promise<PickedFile> {
  const name = picked.name ?? 'Document';
  const mimeType = picked.type ?? 'application/octet-stream';
  if (picked.size !== null && picked.size > maxSizeBytes) {
    return { uri: picked.uri, name, mimeType, sizeBytes: picked.size };
  }

  // Access to the picked URI is temporary, and a failed upload needs the file again.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: name }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return moveIntoCache({ uri: copy.localUri, name, mimeType });
}

/** Moves a picker's copy into the directory that `FileCache.clear` deletes. */
async function moveIntoCache(file: LocalFile): Promise<PickedFile> {
  const path = await prepareFilePath(`${PICKED_DIRECTORY}/${createUuid()}`, file.name);
  await moveFile(convertUriToPath(file.uri), path);
  const { size } = await stat(path);
  return { ...file, uri: convertPathToUri(path), sizeBytes: size };
}
