import type { NativeServices } from '../nativeServices';
import { deviceAppearance } from './appearance';
import { deviceClipboard } from './clipboard';
import { DevicePdfView } from './DevicePdfView';
import { deviceFileCache } from './fileCache';
import { deviceFilePicker } from './filePicker';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { deviceNetwork } from './network';
import { deviceSharing } from './sharing';
import { deviceSpeech } from './speech';
import { deviceKeyValueStorage, keychainSessionStorage } from './storage';

/** The services that work without an Apple or Google developer account. */
export const deviceServices: Omit<NativeServices, 'billing' | 'identity'> = {
  appearance: deviceAppearance,
  clipboard: deviceClipboard,
  fileCache: deviceFileCache,
  filePicker: deviceFilePicker,
  haptics: deviceHaptics,
  keyValueStorage: deviceKeyValueStorage,
  links: deviceLinks,
  network: deviceNetwork,
  PdfView: DevicePdfView,
  sessionStorage: keychainSessionStorage,
  sharing: deviceSharing,
  speech: deviceSpeech,
};
