import { transformAsync } from '@babel/core';
import type { Rolldown } from 'vite';

const WORKLET_SOURCES = [
  /\/(apps\/mobile|packages\/design)\/(src|dev)\/.*\.tsx?$/,
  /\/node_modules\/react-native-gesture-handler\/.*\.js$/,
];
const WORKLET_MARKERS = /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/**
 * Without this Babel plugin, Reanimated cannot see which shared values an animation reads. In a
 * browser only its callers need it, and its own code is 9 kB smaller without.
 */
export function transformWorklets(): Rolldown.Plugin & { enforce: 'pre' } {
  return {
    name: 'transform-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: WORKLET_SOURCES, code: WORKLET_MARKERS },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'],
          },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
            ],
          ],
        });
        return result?.code ? { code: result.code, map: JSON.stringify(result.map) } : null;
      },
    },
  };
}
