import { CameraError, type FilePicker, type PickedFile } from '../../src/native/files';
import { fetchBlob } from './fetchBlob';

type FileInputAttributes = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

export const browserFilePicker: FilePicker = {
  takePhoto: () => openFileDialog({ accept: 'image/*', capture: 'environment' }),
  pickPhotos: ({ maxCount }) => openFileDialog({ accept: 'image/*', multiple: maxCount > 1 }),
  pickDocuments: ({ allowsMultiple }) => openFileDialog({ multiple: allowsMultiple }),
  async createUploadForm(file) {
    const form = new FormData();
    form.append('file', await fetchBlob(file.uri), file.name);
    return form;
  },
  releaseFile(file) {
    URL.revokeObjectURL(file.uri);
    return Promise.resolve();
  },
};

export const cameraDeniedFilePicker: FilePicker = {
  ...browserFilePicker,
  takePhoto: () => Promise.reject(new CameraError('permissionDenied')),
};

function openFileDialog(attributes: FileInputAttributes): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file' }, attributes);
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}
