import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

export const APP_SOURCE = /(apps\/mobile|packages\/design)\/src\/.+\.tsx?$/;
export const LIBRARY_SOURCE =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller|sortables)\/.+\.[jt]sx?$/;
const WORKLET_MARKER =
  /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)|useAnimated|useDerivedValue|OnUI/;

/** Runs the worklets Babel plugin, as Metro does, over the modules that can contain a worklet. */
export function createWorkletsPlugin(pathPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: pathPatterns, code: WORKLET_MARKER },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
