import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defaultClientConditions, defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

// Libraries ship their browser code in `.web` files. The project itself has none.
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const WORKLET_PACKAGE_PATTERN =
  /node_modules\/react-native-(reanimated|reanimated-carousel|worklets|gesture-handler|keyboard-controller)\//;

/** Runs the Babel plugin that Metro runs, which records what each worklet depends on. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    // The dev server appends a version query to a package's files.
    const [filename] = id.split('?');
    const isCandidate =
      /\.[jt]sx?$/.test(filename) &&
      (!filename.includes('node_modules') || WORKLET_PACKAGE_PATTERN.test(filename));
    if (!isCandidate || !/worklet|reanimated/i.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      babelrc: false,
      sourceMaps: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: import.meta.dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      // As in Metro. The carousel's other entry has worklets that were compiled for an older Reanimated.
      conditions: ['react-native', ...defaultClientConditions],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    server: { port: 5173, strictPort: true, watch: { ignored: ['**/build/**'] } },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        input: ['index.html', 'gallery/index.html'].map(page =>
          path.join(import.meta.dirname, page),
        ),
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
  };
});
