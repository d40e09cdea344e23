import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import { kernelSource } from './kernel-source.gen';

/** Starts the kernel on a thread of its own and returns the way to call its `serve`. */
export const openThread = async (): Promise<
  (message: string) => Promise<string>
> => {
  const runtime = createWorkletRuntime({ name: 'jobs' });
  await runOnRuntimeAsync(
    runtime,
    (source: string) => {
      'worklet';
      // A worklet runtime has no module loader; it evaluates its own worklets in the same way.
      globalThis.eval(`${source};globalThis.jobKernel = jobKernel;`);
    },
    kernelSource,
  );
  return (message) =>
    runOnRuntimeAsync(
      runtime,
      (text: string) => {
        'worklet';
        return (
          globalThis as unknown as {
            jobKernel: { serve(text: string): string };
          }
        ).jobKernel.serve(text);
      },
      message,
    );
};
