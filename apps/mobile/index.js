// Hermes has no `crypto.getRandomValues`, which uuid needs.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';
import Config from 'react-native-config';

import { version } from './package.json';
import { App } from './src/App';
import { storeBilling } from './src/native/adapters/billing';
import { parseBuildConfig } from './src/native/adapters/buildConfig';
import { deviceServices } from './src/native/adapters/deviceServices';
import { createPlatformIdentity } from './src/native/adapters/identity';

const buildConfig = parseBuildConfig(Config);

const services = {
  ...deviceServices,
  billing: storeBilling,
  identity: createPlatformIdentity(buildConfig),
};

const config = {
  apiUrl: buildConfig.API_URL,
  version: `${version} (${buildConfig.BUILD_NUMBER})`,
  privacyUrl: buildConfig.PRIVACY_URL,
  termsUrl: buildConfig.TERMS_URL,
};

function ProductionApp() {
  return <App services={services} config={config} />;
}

AppRegistry.registerComponent('Branchlight', () => ProductionApp);
