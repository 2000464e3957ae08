/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';

import { version } from '../../package.json';
import { App } from '../../src/App';
import type { AppConfig } from '../../src/common/appConfig';
import { createBrowserServices } from './createBrowserServices';

// `?apiPort=` points one build of the preview at another local server.
const apiPort =
  new URLSearchParams(window.location.search).get('apiPort') ?? String(import.meta.env.API_PORT);

const config: AppConfig = {
  apiUrl: `http://127.0.0.1:${Number(apiPort)}`,
  version,
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

// React Native defines these globals, and Safari does not.
if (!('requestIdleCallback' in globalThis)) {
  Object.assign(globalThis, {
    requestIdleCallback: (callback: () => void) => setTimeout(callback),
    cancelIdleCallback: clearTimeout,
  });
}

// A phone has every font at launch. Loading one on first use would lay out the whole page again.
document.fonts.forEach((font) => void font.load());

const rootElement = document.getElementById('root') as HTMLElement;
createRoot(rootElement).render(<App services={createBrowserServices()} config={config} />);
