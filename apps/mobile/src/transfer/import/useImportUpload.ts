import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { getErrorText } from '../../api/errorText';
import { createImport } from '../../api/importsApi';
import type { ImportJob } from '../../api/schema';
import type { PickedFile } from '../../native/files';
import { useNativeServices } from '../../native/NativeServicesProvider';
import {
  defineAccountStore,
  useAccountStore,
  useAccountStoreApi,
} from '../../offline/accountStores';
import { LATEST_IMPORT_QUERY_KEY, useLatestImport } from './useLatestImport';

// iOS holds a whole multipart body in memory, and ends an app that uses too much of it.
const MAX_FILE_SIZE_BYTES = 500 * 1024 ** 2;
const OVERSIZED_FILE_TEXT = 'That file is over 500 MB. Unzip it and choose conversations.json.';
const UNREADABLE_FILE_TEXT = 'That file couldn’t be opened. Save it to this device and try again.';

export type ImportUpload =
  | { status: 'idle' | 'picking' }
  | { status: 'uploading'; file: PickedFile; progress: number; cancel: () => void }
  | { status: 'failed'; file: PickedFile; errorText: string; previousJobId?: string }
  | { status: 'refused'; errorText: string };

interface ImportUploadActions {
  pickFile: () => Promise<void>;
  uploadFile: (file: PickedFile) => Promise<void>;
}

/** A store rather than component state, so that an upload survives leaving the screen. */
const uploadStore = defineAccountStore<{ upload: ImportUpload }>({
  initialState: { upload: { status: 'idle' } },
});

export function useImportUpload(): ImportUpload {
  const upload = useAccountStore(uploadStore, (state) => state.upload);
  const { data: job } = useLatestImport();

  // If only the response was lost, the server has a new job for the file.
  const wasReceived =
    upload.status === 'failed' &&
    job?.fileName === upload.file.name &&
    job.id !== upload.previousJobId;
  return wasReceived ? { status: 'idle' } : upload;
}

export function useImportUploadActions(): ImportUploadActions {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { filePicker } = useNativeServices();
  const store = useAccountStoreApi(uploadStore);

  function setUpload(upload: ImportUpload): void {
    store.setState({ upload });
  }

  function setProgress(progress: number): void {
    const { upload } = store.getState();
    // axios can report the last progress after the request has settled.
    if (upload.status === 'uploading') {
      setUpload({ ...upload, progress });
    }
  }

  async function uploadFile(file: PickedFile): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const previousJobId = queryClient.getQueryData<ImportJob>(LATEST_IMPORT_QUERY_KEY)?.id;

    setUpload({ status: 'uploading', file, progress: 0, cancel: () => controller.abort() });
    try {
      const form = await filePicker.createUploadForm(file);
      const job = await createImport(apiClient, form, { signal, onProgress: setProgress });
      queryClient.setQueryData(LATEST_IMPORT_QUERY_KEY, job);
      setUpload({ status: 'idle' });
    } catch (error) {
      const failure = { file, errorText: getErrorText(error), previousJobId };
      setUpload(signal.aborted ? { status: 'idle' } : { status: 'failed', ...failure });
    }
    if (store.getState().upload.status !== 'failed') {
      void filePicker.releaseFile(file);
    }
    // The server can have started a job whose response was lost.
    await queryClient.invalidateQueries({ queryKey: LATEST_IMPORT_QUERY_KEY });
  }

  async function pickFile(): Promise<void> {
    const { upload } = store.getState();
    if (upload.status === 'failed') {
      void filePicker.releaseFile(upload.file);
    }
    setUpload({ status: 'picking' });
    try {
      const options = { allowsMultiple: false, maxSizeBytes: MAX_FILE_SIZE_BYTES };
      const [file] = await filePicker.pickDocuments(options);
      if (!file) {
        setUpload({ status: 'idle' });
      } else if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
        setUpload({ status: 'refused', errorText: OVERSIZED_FILE_TEXT });
      } else {
        await uploadFile(file);
      }
    } catch {
      setUpload({ status: 'refused', errorText: UNREADABLE_FILE_TEXT });
    }
  }

  return { pickFile, uploadFile };
}
