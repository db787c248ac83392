// The browser preview. Its only alias is react-native to react-native-web.
import { transformAsync } from '@babel/core';
import path from 'node:path';
import { defineConfig, transformWithOxc } from 'vite';

const SOURCE_LIBRARY_PATTERN =
  /node_modules\/(react-native-(modal|animatable|confetti-cannon)|@react-native\/assets-registry)\/.*\.js(\?|$)/;
const extensions = ['.web.js', '.web.ts', '.mjs', '.js', '.ts', '.json'];

/** Compiles the libraries that ship JSX or Flow in .js files. */
const librarySourcePlugin = {
  name: 'compile-library-source',
  enforce: 'pre',
  transform: {
    filter: { id: SOURCE_LIBRARY_PATTERN },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        presets: [
          '@babel/preset-flow',
          ['@babel/preset-react', { runtime: 'automatic' }],
        ],
      }).then(result => result.code),
  },
};

const projectSourcePlugin = {
  name: 'compile-project-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js(\?|$)/, exclude: [/node_modules/, /\0/] } },
    handler: (code, filename) =>
      transformWithOxc(code, filename, { lang: 'jsx' }),
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.API_URL': JSON.stringify(process.env.API_URL),
  };
  return {
    root: 'dev/preview',
    cacheDir: path.resolve('build/vite-cache'),
    plugins: [librarySourcePlugin, projectSourcePlugin],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // The scanner misses the imports that the JSX transform adds.
      include: ['react/jsx-runtime', 'react/jsx-dev-runtime'],
      // The optimizer parses an entry before any plugin runs, and this entry has Flow types.
      exclude: ['react-native-confetti-cannon'],
      rolldownOptions: {
        moduleTypes: { '.js': 'jsx' },
        plugins: [librarySourcePlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: path.resolve('build/preview'),
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: 10000,
    },
  };
});
