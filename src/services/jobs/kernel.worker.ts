import { serve } from './kernel';

self.onmessage = (event: MessageEvent<string>) =>
  self.postMessage(serve(event.data));
self.postMessage('ready');
