import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their own .web.js files; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

// The swipeable row is the only library component in use that ships uncompiled worklets.
const containsWorklets = (filename: string, source: string) =>
  filename.includes('node_modules')
    ? filename.endsWith('/ReanimatedSwipeable.js')
    : /\.tsx?$/.test(filename) &&
      /react-native-(reanimated|gesture-handler)/.test(source);

const compileWorklets: Plugin = {
  name: 'compile-worklets',
  enforce: 'pre',
  async transform(source, filename) {
    if (!containsWorklets(filename, source)) {
      return null;
    }
    const output = await transformAsync(source, {
      filename,
      configFile: false,
      sourceMaps: 'inline',
      parserOpts: {plugins: ['typescript', 'jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return output?.code;
  },
};

export default defineConfig(({mode}) => ({
  root: path.join(import.meta.dirname, 'preview'),
  plugins: [compileWorklets],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [compileWorklets],
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: path.join(import.meta.dirname, 'preview/phone.html'),
      moduleTypes,
      checks: {moduleLevelDirective: false},
    },
  },
  server: {
    host: '127.0.0.1',
    proxy: {'/analyze': `http://127.0.0.1:${process.env.PORT ?? 8787}`},
  },
}));
