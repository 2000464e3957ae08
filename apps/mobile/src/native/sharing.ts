import type { LocalFile, RemoteFile } from './files';

/** The system share sheet. Each method also resolves when the user dismisses the sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  shareLocalFile(file: LocalFile): Promise<void>;
  /** Downloads `file` on every call, bypassing `FileCache`. Rejects when the download fails. */
  shareRemoteFile(file: RemoteFile): Promise<void>;
}
