import { defineConfig } from 'vite';
import { subsetFonts } from './vite/subsetFonts.ts';
import { transformWorklets } from './vite/transformWorklets.ts';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [...SOURCE_EXTENSIONS.map(name => `.web${name}`), ...SOURCE_EXTENSIONS, '.json'];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => {
  const define = { __DEV__: JSON.stringify(command === 'serve'), global: 'globalThis' };
  return {
    base: '/app/',
    define,
    plugins: [transformWorklets(), subsetFonts()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [transformWorklets()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      // The content security policy allows no script or font from a data: URL.
      assetsInlineLimit: 0,
      // scripts/checkRelease.mjs enforces the budget, which is in compressed bytes.
      chunkSizeWarningLimit: 2000,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
