import { useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../../api/apiClient';
import { getErrorText } from '../../api/errorText';
import { createImport } from '../../api/importsApi';
import type { PickedFile } from '../../native/files';
import { useNativeServices } from '../../native/NativeServicesProvider';
import {
  defineAccountStore,
  useAccountStore,
  useAccountStoreApi,
} from '../../offline/accountStores';
import { LATEST_IMPORT_QUERY_KEY } from './useLatestImport';

const MAX_FILE_SIZE_BYTES = 1024 ** 3;
const OVERSIZED_FILE_TEXT = 'That file is over 1 GB. Unzip it and choose conversations.json.';
const UNREADABLE_FILE_TEXT = 'That file couldn’t be opened. Save it to this phone and try again.';

export type ImportUpload =
  | { status: 'idle' | 'picking' }
  | { status: 'uploading'; file: PickedFile; progress: number; cancel: () => void }
  | { status: 'failed'; file: PickedFile; errorText: string }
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
  return useAccountStore(uploadStore, (state) => state.upload);
}

export function useImportUploadActions(): ImportUploadActions {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { filePicker } = useNativeServices();
  const store = useAccountStoreApi(uploadStore);

  function setUpload(upload: ImportUpload): void {
    store.setState({ upload });
  }

  async function uploadFile(file: PickedFile): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    function setProgress(progress: number): void {
      // axios can report the last progress after the request has settled.
      if (store.getState().upload.status === 'uploading') {
        setUpload({ ...startedUpload, progress });
      }
    }
    const startedUpload = { status: 'uploading', file, cancel: () => controller.abort() } as const;

    setUpload({ ...startedUpload, progress: 0 });
    try {
      const form = await filePicker.createUploadForm(file);
      const job = await createImport(apiClient, form, { signal, onProgress: setProgress });
      queryClient.setQueryData(LATEST_IMPORT_QUERY_KEY, job);
      setUpload({ status: 'idle' });
    } catch (error) {
      const errorText = getErrorText(error);
      setUpload(signal.aborted ? { status: 'idle' } : { status: 'failed', file, errorText });
    }
    if (store.getState().upload.status !== 'failed') {
      void filePicker.releaseFile(file);
    }
    // The server can have started a job whose response was lost.
    await queryClient.invalidateQueries({ queryKey: LATEST_IMPORT_QUERY_KEY });
  }

  async function pickFile(): Promise<void> {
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
