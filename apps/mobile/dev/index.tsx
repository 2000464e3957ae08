// The entry of debug builds: the real device services, with a test login and a fake store.
import 'react-native-get-random-values';

import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { version } from '../package.json';
import { App } from '../src/App';
import type { AppConfig } from '../src/common/appConfig';
import { deviceServices } from '../src/native/adapters/deviceServices';
import type { NativeServices } from '../src/native/nativeServices';
import { createTestIdentity } from './createTestIdentity';
import { createFakeBilling } from './fakeBilling';

const services: NativeServices = {
  ...deviceServices,
  billing: createFakeBilling(),
  identity: createTestIdentity(),
};

const config: AppConfig = {
  apiUrl: Config.DEV_API_URL ?? 'http://localhost:8000',
  version: `${version} (development)`,
  privacyUrl: 'https://example.com/privacy',
  termsUrl: 'https://example.com/terms',
};

function DevelopmentApp(): ReactElement {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent('Branchlight', () => DevelopmentApp);
