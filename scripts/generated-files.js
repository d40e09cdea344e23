const { createHash } = require('node:crypto');
const {
  copyFileSync,
  existsSync,
  readFileSync,
  writeFileSync,
} = require('node:fs');
const path = require('node:path');

const { transformSync } = require('@babel/core');
const { buildSync } = require('esbuild');

const inProject = (file) => path.join(__dirname, '..', file);

/** The job kernel as one script, for a runtime that cannot load modules. It defines `jobKernel`. */
const bundleKernel = () =>
  buildSync({
    entryPoints: [inProject('src/services/jobs/kernel.ts')],
    bundle: true,
    minify: true,
    format: 'iife',
    globalName: 'jobKernel',
    // Hermes parses this text itself, and has stumbled on async arrows and on template literals.
    target: 'es2016',
    supported: { 'template-literal': false },
    external: ['#wasm-*'],
    write: false,
  }).outputFiles[0].text;

/** Hermes evaluates this text as it stands, and cannot be relied on for block scopes or classes. */
const lowerForHermes = (code) =>
  transformSync(code, {
    configFile: false,
    compact: true,
    sourceType: 'script',
    plugins: [
      '@babel/plugin-transform-block-scoping',
      '@babel/plugin-transform-classes',
    ],
  }).code;

const writeKernelSource = () => {
  const file = inProject('src/services/jobs/kernel-source.gen.js');
  const code = bundleKernel();
  const stamp = `// ${createHash('sha256').update(code).digest('hex')}\n`;
  if (existsSync(file) && readFileSync(file, 'utf8').startsWith(stamp)) return;
  writeFileSync(
    file,
    `${stamp}export const kernelSource = ${JSON.stringify(lowerForHermes(code))};\n`,
  );
};

const writeGeneratedFiles = () => {
  writeKernelSource();
  copyFileSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    inProject('public/canvaskit.wasm'),
  );
};

module.exports = { bundleKernel, lowerForHermes, writeGeneratedFiles };
