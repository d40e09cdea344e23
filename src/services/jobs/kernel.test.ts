// The phone's second thread has no modules and none of the globals of Node, a browser or React Native.
import vm from 'node:vm';

import { JOB_INPUTS } from '@test/job-inputs';

import { serve } from './kernel';
import * as registry from './registry';
import { openThread } from './thread';

const mockContext = vm.createContext({});
vm.runInContext('delete globalThis.console', mockContext);

jest.unmock('./thread');
jest.mock('./kernel-source.gen', () => ({ kernelSource: mockKernelSource() }), {
  virtual: true,
});
// As the package does it: each worklet crosses as text, and its arguments as copies.
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: () => ({}),
  runOnRuntimeAsync: async (_: unknown, worklet, ...args: unknown[]) =>
    jest
      .requireActual('node:vm')
      .runInContext(
        `(${worklet.__initData.code})(...${JSON.stringify(args)})`,
        mockContext,
      ),
}));

function mockKernelSource(): string {
  return jest
    .requireActual('node:child_process')
    .execFileSync(
      process.execPath,
      [
        '-p',
        `const files = require('./scripts/generated-files'); files.lowerForHermes(files.bundleKernel())`,
      ],
      { encoding: 'utf8', maxBuffer: 1e8 },
    );
}

test('every job has an input here', () => {
  expect(new Set(JOB_INPUTS.map(([name]) => name))).toEqual(
    new Set(Object.keys(registry)),
  );
});

test.each(JOB_INPUTS)(
  '%s gives in a bare runtime what it gives here',
  async (name, input) => {
    const request = JSON.stringify({
      id: 1,
      sliceMs: 1e9,
      start: { name, input },
    });
    const reply = JSON.parse(await (await openThread())(request));
    expect(reply.error).toBeUndefined();
    expect(reply.items.length).toBeGreaterThan(0);
    expect(reply).toEqual(JSON.parse(serve(request)));
  },
);
