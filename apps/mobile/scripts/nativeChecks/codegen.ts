import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { codegenConfig } from '../../package.json';
import { APP_DIRECTORY, runReactNativeScript } from '../project';

/** Runs codegen for the app and its libraries, and checks its output for the app's own modules. */
export async function checkCodegen(): Promise<string[]> {
  const specFiles = readdirSync(path.join(APP_DIRECTORY, codegenConfig.jsSrcsDir));
  const expectedNames = [
    `${codegenConfig.name}-generated.mm`,
    ...specFiles.map((specFile) => `${path.parse(specFile).name}Spec.java`),
  ];
  const generatedNames = await listGeneratedFileNames();

  return expectedNames
    .filter((name) => !generatedNames.includes(name))
    .map((name) => `Codegen did not generate ${name}`);
}

async function listGeneratedFileNames(): Promise<string[]> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'branchlight-codegen-'));
  try {
    await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      `--path=${APP_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);
    const files = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    return files.map((file) => path.basename(file));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
