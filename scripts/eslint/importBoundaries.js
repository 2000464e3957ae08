const SOURCE_DIRECTORY = './apps/mobile/src';

/** Lowest first. A directory imports only from the directories before it. */
const LAYERS = [
  'common',
  'native',
  'api',
  'offline',
  'auth',
  'billing',
  'models',
  'consent',
  'messages',
  'attachments',
  'voice',
  'personas',
  'memory',
  'modelContext',
  'feedback',
  'merge',
  'transfer',
  'compare',
  'tree',
  'chat',
  'search',
  'conversations',
  'settings',
  'screens',
].map((directory) => `${SOURCE_DIRECTORY}/${directory}`);

export const IMPORT_ZONES = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(index + 1),
    message: 'Imports point to lower layers only.',
  })),
  {
    target: [SOURCE_DIRECTORY, './packages'],
    from: ['./apps/mobile/dev', './apps/mobile/test'],
    message: 'Production source does not import development or test code.',
  },
  {
    target: [
      `${SOURCE_DIRECTORY}/*.*`,
      `${SOURCE_DIRECTORY}/native/*.*`,
      `${SOURCE_DIRECTORY}/!(native)/**`,
    ],
    from: `${SOURCE_DIRECTORY}/native/adapters`,
    message: 'Only entry points import adapters.',
  },
  { target: './packages', from: './apps', message: 'Packages do not depend on the app.' },
];

export const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@invertase/react-native-apple-authentication',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@react-native-google-signin/*',
  '@react-native-voice/*',
  'react-native-blob-util',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
];
