import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their own .web.js files; the app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

const compileWorklets: Plugin = {
  name: 'compile-worklets',
  enforce: 'pre',
  async transform(source, filename) {
    const isAppSource =
      /\.tsx?$/.test(filename) && !filename.includes('node_modules');
    if (
      !isAppSource ||
      !/react-native-(reanimated|gesture-handler)/.test(source)
    ) {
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
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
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
