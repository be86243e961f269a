import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

import { createPrintPlugin } from './printPlugin.mjs';

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

// The `.web` variants select the libraries' own browser builds. The app has no such file.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** These libraries are published with worklets, JSX or Flow types that Metro would compile. */
const UNCOMPILED_LIBRARY =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|qrcode-svg)|@gorhom\/bottom-sheet|@shopify\/react-native-skia|@react-native\/assets-registry)\//;

function createBabelPlugin() {
  const sourceDirectory = resolvePath('../src/').replaceAll('\\', '/');
  return {
    name: 'react-native-babel',
    enforce: 'pre',
    async transform(code, id) {
      const [filename] = id.split('?');
      const isIncluded = filename.startsWith(sourceDirectory) || UNCOMPILED_LIBRARY.test(filename);
      if (!isIncluded || !/\.(js|tsx?)$/.test(filename)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        cwd: resolvePath('..'),
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        presets: [
          filename.endsWith('.js') ? '@babel/preset-flow' : '@babel/preset-typescript',
          ['@babel/preset-react', { runtime: 'automatic' }],
        ],
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result.code, map: result.map };
    },
  };
}

const external = ['react-native/Libraries/Image/AssetRegistry'];

export default defineConfig(({ mode }) => ({
  root: resolvePath('.'),
  cacheDir: resolvePath('../node_modules/.vite'),
  plugins: [createBabelPlugin(), createPrintPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(mode === 'development') },
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: resolvePath('../src/') },
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      external,
      plugins: [createBabelPlugin()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: { rolldownOptions: { external } },
  server: { host: '127.0.0.1' },
}));
