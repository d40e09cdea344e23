// Prints the script that expo-widgets runs layouts in, with the stubs of its own Metro config.
const { readFileSync } = require('node:fs');
const path = require('node:path');

const { build, transform } = require('esbuild');

const platform = process.argv[2];
const inBundle = (file) =>
  path.join(require.resolve('expo-widgets/package.json'), '../bundle', file);

const STUBS = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};

const stubs = {
  name: 'stubs',
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^(expo|react)/ }, ({ path: name }) => ({
      path: STUBS[name]
        ? inBundle(STUBS[name])
        : path.join(__dirname, 'empty-module.js'),
    }));
    // As CommonJS, since they lack names that @expo/ui imports, which Metro lets pass.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path: file }) => ({
      contents: (
        await transform(readFileSync(file), { loader: 'ts', format: 'cjs' })
      ).code,
    }));
  },
};

build({
  entryPoints: [inBundle('index.ts')],
  bundle: true,
  minifyWhitespace: true,
  logLevel: 'error',
  define: { __DEV__: 'false', 'process.env.EXPO_OS': `"${platform}"` },
  loader: { '.xml': 'empty' },
  resolveExtensions: [`.${platform}`, '.native', ''].flatMap((fork) =>
    ['.tsx', '.ts', '.js'].map((extension) => fork + extension),
  ),
  plugins: [stubs],
});
