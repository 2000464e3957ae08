import type { NativeServices } from '../../src/native/nativeServices';
import { createTestIdentity } from '../createTestIdentity';
import { createFakeBilling } from '../fakeBilling';
import { browserFileCache } from './browserFileCache';
import { browserFilePicker, cameraDeniedFilePicker } from './browserFilePicker';
import { browserNetwork, disconnectedNetwork } from './browserNetwork';
import { BrowserPdfView } from './BrowserPdfView';
import { browserSharing } from './browserSharing';
import { browserKeyValueStorage, browserSessionStorage } from './browserStorage';
import { createScriptedSpeech } from './createScriptedSpeech';

/**
 * Device services for the browser preview. The page's query parameters select fake outcomes:
 *
 * - `user=<name>` signs in to a separate account
 * - `signIn=cancelled` or `signIn=failed`
 * - `purchase=cancelled`, `pending`, `refused` or `unavailable`
 * - `microphone=denied` or `camera=denied`
 * - `network=offline` starts in airplane mode
 */
export function createBrowserServices(): NativeServices {
  const query = new URLSearchParams(window.location.search);
  return {
    appearance: { setColorScheme: () => undefined },
    billing: createFakeBilling({ outcome: query.get('purchase') }),
    clipboard: { copyText: (text) => void navigator.clipboard.writeText(text) },
    fileCache: browserFileCache,
    filePicker: query.get('camera') === 'denied' ? cameraDeniedFilePicker : browserFilePicker,
    haptics: { playEffect: () => undefined },
    identity: createTestIdentity({ userName: query.get('user'), outcome: query.get('signIn') }),
    keyValueStorage: browserKeyValueStorage,
    links: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
      openAppSettings() {
        window.alert('On a phone, this opens Branchlight in the system settings.');
        return Promise.resolve();
      },
    },
    network: query.get('network') === 'offline' ? disconnectedNetwork : browserNetwork,
    PdfView: BrowserPdfView,
    sessionStorage: browserSessionStorage,
    sharing: browserSharing,
    speech: createScriptedSpeech({ isDenied: query.get('microphone') === 'denied' }),
  };
}
