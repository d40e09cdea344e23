export const openThread = async (): Promise<
  (message: string) => Promise<string>
> => {
  const worker = new Worker(new URL('./kernel.worker', window.location.href));
  // The worker says when it has loaded, then answers each message in turn.
  const waiting: {
    resolve(reply: string): void;
    reject(error: Error): void;
  }[] = [];
  const nextMessage = (): Promise<string> =>
    new Promise((resolve, reject) => waiting.push({ resolve, reject }));
  worker.onmessage = (event: MessageEvent<string>) =>
    waiting.shift()?.resolve(event.data);
  worker.onerror = () =>
    waiting.shift()?.reject(new Error('The background search stopped.'));
  await nextMessage();
  return (message) => {
    worker.postMessage(message);
    return nextMessage();
  };
};
