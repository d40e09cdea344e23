import type { AxiosAdapter } from 'axios';
import axios from 'axios';

import { SECOND_MS } from '@/astro/constants';
import { messageOf } from '@/helpers/errors';

export interface Reply {
  status: number;
  body: Uint8Array;
  header(name: string): string | undefined;
}

export interface DownloadOptions {
  maxBytes: number;
  /** How long the server may send nothing. */
  silenceMs?: number;
  /** Answers in place of the network. */
  adapter?: AxiosAdapter;
}

/** Gets an address and returns any complete reply, whatever its status. Throws a sentence for the user. */
export const download = async (
  url: string,
  { maxBytes, silenceMs = 10 * SECOND_MS, adapter }: DownloadOptions,
): Promise<Reply> => {
  const tooLarge = `The reply is larger than ${maxBytes / 1e6} MB.`;
  const controller = new AbortController();
  let cause: string | undefined;
  const giveUp = (why: string): void => {
    cause = why;
    controller.abort();
  };
  const awaitBytes = (): ReturnType<typeof setTimeout> =>
    setTimeout(
      () => giveUp(`The server sent nothing for ${silenceMs / SECOND_MS} s.`),
      silenceMs,
    );
  let timer = awaitBytes();

  try {
    const { status, data, headers } = await axios.get<ArrayBuffer>(url, {
      adapter,
      responseType: 'arraybuffer',
      signal: controller.signal,
      validateStatus: null,
      // React Native reports progress for binary replies too, provided that someone listens.
      onDownloadProgress: ({ loaded, total = 0 }) => {
        clearTimeout(timer);
        timer = awaitBytes();
        if (Math.max(loaded, total) > maxBytes) giveUp(tooLarge);
      },
    });
    if (data.byteLength > maxBytes) throw new Error((cause = tooLarge));
    return {
      status,
      body: new Uint8Array(data),
      header: (name) => headers[name.toLowerCase()],
    };
  } catch (error) {
    const advice = /^http:/i.test(url)
      ? ' Phones allow only https:// addresses.'
      : '';
    throw new Error(
      cause ??
        `The server could not be reached, or the reply was cut off (${messageOf(error)}).${advice}`,
    );
  } finally {
    clearTimeout(timer);
  }
};
