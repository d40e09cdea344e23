// Prints the script that expo-widgets runs layouts in, with the stubs of its own Metro config.
const path = require('node:path');

const { buildSync } = require('esbuild');

const platform = process.argv[2];
const inBundle = (file) =>
  path.join(require.resolve('expo-widgets/package.json'), '../bundle', file);

process.stdout.write(
  buildSync({
    entryPoints: [inBundle('index.ts')],
    bundle: true,
    minifyWhitespace: true,
    write: false,
    logLevel: 'error',
    jsx: 'automatic',
    define: { __DEV__: 'false', 'process.env.EXPO_OS': `"${platform}"` },
    loader: { '.js': 'jsx', '.xml': 'empty' },
    resolveExtensions: [`.${platform}`, '.native', ''].flatMap((fork) =>
      ['.tsx', '.ts', '.js'].map((extension) => fork + extension),
    ),
    alias: {
      expo: inBundle('expo-stub.ts'),
      'expo-modules-core': inBundle('expo-modules-core-stub.ts'),
      react: inBundle('react-stub.ts'),
      'react/jsx-runtime': inBundle('jsx-runtime-stub.ts'),
      'react-native': inBundle('react-native-stub.ts'),
      'react-native-worklets': path.join(__dirname, 'empty-module.js'),
      'react-native-reanimated': path.join(__dirname, 'empty-module.js'),
    },
  }).outputFiles[0].text,
);
