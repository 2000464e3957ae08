// Checks what can be known about the Android and iOS projects without either platform's SDK.
import { checkAutolinking } from './nativeChecks/autolinking';
import { checkCodegen } from './nativeChecks/codegen';
import { checkFonts, checkReferencedPaths, checkVersion } from './nativeChecks/projectFiles';

/** Each check returns its error messages. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'referenced paths': checkReferencedPaths,
  fonts: checkFonts,
  version: checkVersion,
};

async function main(): Promise<void> {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    const errors = await runCheck();
    console.log(`${name}: ${errors.length === 0 ? 'passed' : 'failed'}`);
    for (const error of errors) {
      console.error(`  ${error}`);
      process.exitCode = 1;
    }
  }
}

void main();
