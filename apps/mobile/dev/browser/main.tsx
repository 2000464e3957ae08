/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';

import { version } from '../../package.json';
import { App } from '../../src/App';
import type { AppConfig } from '../../src/common/appConfig';
import { createBrowserServices } from './createBrowserServices';
import { matchPhoneRuntime } from './matchPhoneRuntime';

// `?apiPort=` points one build of the preview at another local server.
const apiPort =
  new URLSearchParams(window.location.search).get('apiPort') ?? String(import.meta.env.API_PORT);

const config: AppConfig = {
  apiUrl: `http://127.0.0.1:${Number(apiPort)}`,
  version,
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

matchPhoneRuntime();

const rootElement = document.getElementById('root') as HTMLElement;
createRoot(rootElement).render(<App services={createBrowserServices()} config={config} />);
