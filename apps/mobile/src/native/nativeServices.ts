import type { ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { FileCache, FilePicker } from './files';
import type { Haptics } from './haptics';
import type { Identity } from './identity';
import type { Links } from './links';
import type { Network } from './network';
import type { PdfViewProps } from './pdfView';
import type { Sharing } from './sharing';
import type { Speech } from './speech';
import type { KeyValueStorage, SessionStorage } from './storage';

/** Every device capability that the app uses. Each entry point supplies its own implementation. */
export interface NativeServices {
  appearance: Appearance;
  billing: Billing;
  clipboard: Clipboard;
  fileCache: FileCache;
  filePicker: FilePicker;
  haptics: Haptics;
  identity: Identity;
  keyValueStorage: KeyValueStorage;
  links: Links;
  network: Network;
  PdfView: ComponentType<PdfViewProps>;
  sessionStorage: SessionStorage;
  sharing: Sharing;
  speech: Speech;
}
