// Gradle and Xcode run this before a release build, because react-native-config embeds a missing or
// incomplete file without failing.
import path from 'node:path';
import { parseEnv } from 'node:util';

import { parseBuildConfig } from '../src/native/adapters/buildConfig';
import { APP_DIRECTORY, readAppFile } from './project';

const envFile = process.env.ENVFILE ?? '.env';

try {
  parseBuildConfig(parseEnv(readAppFile(envFile)));
} catch (error) {
  console.error(`error: ${path.resolve(APP_DIRECTORY, envFile)}: ${(error as Error).message}`);
  process.exitCode = 1;
}
