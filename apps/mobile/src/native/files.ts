/** A file on the device, as plain JSON. `uri` is a valid source for `Image` and `PdfView`. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedFile extends LocalFile {
  sizeBytes: number;
}

/** A file on the server. `headers` carry the session. */
export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

export class CameraError extends Error {
  constructor(readonly reason: 'permissionDenied' | 'unavailable') {
    super(`Camera capture failed: ${reason}`);
  }
}

/** System pickers. Each resolves to an empty list when the user cancels. */
export interface FilePicker {
  /** Rejects with `CameraError` when the camera is missing or its permission is denied. */
  takePhoto(): Promise<PickedFile[]>;
  pickPhotos(options: { maxCount: number }): Promise<PickedFile[]>;
  /** A file over `maxSizeBytes` is listed for the caller to refuse, but its content is not read. */
  pickDocuments(options: { allowsMultiple: boolean; maxSizeBytes: number }): Promise<PickedFile[]>;
  /** Builds a multipart request body whose field `file` is the content of `file`. */
  createUploadForm(file: PickedFile): Promise<FormData>;
  /** Deletes the app's copy of `file`. */
  releaseFile(file: PickedFile): Promise<void>;
}

/** A device cache for immutable server files, keyed by URL. */
export interface FileCache {
  /** Returns the cached copy of `file`, downloading it first on a cache miss. */
  loadFile(file: RemoteFile): Promise<LocalFile>;
  deleteFile(url: string): Promise<void>;
  /** Deletes the file that `Sharing` last created for the share sheet. */
  deleteSharedFile(): Promise<void>;
  /** Deletes every downloaded, picked and shared file. */
  clear(): Promise<void>;
}
