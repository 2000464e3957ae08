import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { APP_DIRECTORY, readAppFile, resolvePackagePath } from '../project';

interface PathReference {
  file: string;
  /** Its first group captures a path. */
  pattern: RegExp;
  /** What the path is relative to. */
  baseDirectory: string;
  suffix?: string;
}

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const XCODE_PROJECT = 'ios/Branchlight.xcodeproj/project.pbxproj';
const XCODE_SCHEME = 'ios/Branchlight.xcodeproj/xcshareddata/xcschemes/Branchlight.xcscheme';
const INFO_PLIST = 'ios/Branchlight/Info.plist';

const PATH_REFERENCES: PathReference[] = [
  { file: 'android/settings.gradle', pattern: /includeBuild\("(.+?)"/g, baseDirectory: 'android' },
  { file: 'android/app/build.gradle', pattern: /file\("(.+?)"/g, baseDirectory: 'android/app' },
  {
    file: ANDROID_MANIFEST,
    pattern: /android:name="\.(\w+)"/g,
    baseDirectory: 'android/app/src/main/java/app/branchlight',
    suffix: '.kt',
  },
  {
    file: ANDROID_MANIFEST,
    pattern: /"@(xml\/\w+)"/g,
    baseDirectory: 'android/app/src/main/res',
    suffix: '.xml',
  },
  {
    file: XCODE_PROJECT,
    // `pod install` creates the excluded paths.
    pattern: /path = "?(?!"?Target Support Files)([^";]+)"?; sourceTree = "<group>"/g,
    baseDirectory: 'ios',
  },
  {
    file: XCODE_PROJECT,
    pattern: /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g,
    baseDirectory: 'ios',
  },
  { file: XCODE_PROJECT, pattern: /\$SRCROOT\/([\w./-]+)/g, baseDirectory: 'ios' },
  { file: XCODE_SCHEME, pattern: /\$SRCROOT\/([\w./-]+)/g, baseDirectory: 'ios' },
];

export function checkReferencedPaths(): string[] {
  return PATH_REFERENCES.flatMap(({ file, pattern, baseDirectory, suffix = '' }) => {
    const paths = findMatches(file, pattern).map((match) => match + suffix);
    if (paths.length === 0) {
      return [`${file} has no match for ${String(pattern)}`];
    }
    return paths
      .filter((relativePath) => !existsSync(path.join(APP_DIRECTORY, baseDirectory, relativePath)))
      .map((relativePath) => `${file} names ${relativePath}, which does not exist`);
  });
}

/** Android bundles the whole font directory, but iOS needs each font listed. */
export function checkFonts(): string[] {
  const textFonts = listFonts('@branchlight/design', 'assets/fonts');
  const iconFonts = listFonts('@react-native-vector-icons/material-design-icons', 'fonts');
  const declaredFonts = findMatches(INFO_PLIST, /<string>(.+\.ttf)</g);
  const copiedFonts = findMatches(XCODE_PROJECT, /(\S+\.ttf) in Resources/g);

  return [
    ...[...textFonts, ...iconFonts]
      .filter((font) => !declaredFonts.includes(font))
      .map((font) => `UIAppFonts in ${INFO_PLIST} lacks ${font}`),
    ...textFonts
      .filter((font) => !copiedFonts.includes(font))
      .map((font) => `The Resources phase in ${XCODE_PROJECT} lacks ${font}`),
  ];
}

/** Gradle reads the version from package.json, which an xcconfig file cannot do. */
export function checkVersion(): string[] {
  const [iosVersion] = findMatches('ios/Config.xcconfig', /MARKETING_VERSION = (.+)/g);
  return iosVersion === version
    ? []
    : [`MARKETING_VERSION in ios/Config.xcconfig differs from ${version} in package.json`];
}

function listFonts(packageName: string, directory: string): string[] {
  const fileNames = readdirSync(resolvePackagePath(packageName, directory));
  return fileNames.filter((name) => name.endsWith('.ttf'));
}

function findMatches(file: string, pattern: RegExp): string[] {
  return Array.from(readAppFile(file).matchAll(pattern), ([, match = '']) => match);
}
