import type { ServerResponse } from 'node:http';

import { crewReply, kpReply, launchReply, windReply } from '@test/live-replies';
import { startServer } from '@test/loopback-server';

import { MINUTE_MS } from '@/astro/constants';
import { useFeedsStore } from '@/stores/feeds.store';
import { useLaunchesStore } from '@/stores/launches.store';
import { storesRestored } from '@/stores/restore';
import { useSourcesStore } from '@/stores/sources.store';

import type { RefreshReason } from './feed';
import { getCrew, getStreamUrl, isPlaylistUrl } from './iss-live';
import { getLaunches } from './launches';
import { getSpaceWeather } from './space-weather';

// Node's build of axios, since Jest has no XMLHttpRequest, and less patience with a silent server.
jest.mock('axios', () =>
  jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'),
);
jest.mock('@/services/http.service', () => ({
  download: (url: string, limits: { maxBytes: number }) =>
    jest
      .requireActual('@/services/http.service')
      .download(url, { maxBytes: limits.maxBytes, silenceMs: 1500 }),
}));

type Answer = (response: ServerResponse) => void;

let answer: Answer;
let server: Awaited<ReturnType<typeof startServer>>;

const connect = (name: string, reply: unknown): void => {
  answer = (response) => response.end(JSON.stringify(reply));
  useSourcesStore.setState({ addresses: { [name]: `${server.url}/${name}` } });
};

beforeEach(async () => {
  await storesRestored();
  useFeedsStore.setState({ statuses: {} });
  useSourcesStore.setState({ addresses: {} });
  server = await startServer((_, response) => answer(response));
});

afterEach(() => {
  server.stop();
  jest.restoreAllMocks();
});

const FAILURES: [string, Answer, RegExp][] = [
  ['slow', () => {}, /sent nothing/],
  ['403', (response) => response.writeHead(403).end('No'), /refused/],
  [
    '429',
    (response) =>
      response
        .writeHead(429, { 'Retry-After': '900' })
        .end('{"detail":"Throttled"}'),
    /too many requests/,
  ],
  ['HTML', (response) => response.end('<html>Sign in</html>'), /web page/],
  [
    'cut-off',
    (response) =>
      response
        .writeHead(200, { 'Content-Length': 999 })
        .write('[{"a', () => response.destroy()),
    /cut off/,
  ],
  ['empty', (response) => response.end(), /empty/],
  ['empty-list', (response) => response.end('[]'), /lists no/],
  [
    'oversized',
    (response) => response.end(Buffer.alloc(10.1e6, ' ')),
    /larger than/,
  ],
];

describe.each([
  ['launches', launchReply(), getLaunches],
  [
    'kp',
    kpReply(3),
    async (reason?: RefreshReason) => (await getSpaceWeather(reason)).kp,
  ],
  [
    'solarWind',
    windReply(),
    async (reason?: RefreshReason) => (await getSpaceWeather(reason)).wind,
  ],
  ['crew', crewReply(), getCrew],
])('%s', (name, reply, get) => {
  test('is a sample without an address', async () => {
    expect(await get()).toEqual({ isSample: true, data: expect.anything() });
  });

  test.each(FAILURES)(
    'keeps its cache and its age after a %s reply',
    async (_, failure, cause) => {
      connect(name, reply);
      const before = await get();
      expect(before).toEqual({
        isSample: false,
        data: expect.anything(),
        updatedAtMs: expect.any(Number),
      });
      answer = failure;
      expect(await get('user')).toEqual({
        ...before,
        error: expect.stringMatching(cause),
      });
    },
  );
});

test('launches are fetched once an hour, unless the cache is lost', async () => {
  connect('launches', launchReply());
  const startMs = Date.now();
  const requestsAt = async (minutes: number) => {
    jest.spyOn(Date, 'now').mockReturnValue(startMs + minutes * MINUTE_MS);
    await getLaunches();
    return server.requests.length;
  };
  expect([
    await requestsAt(0),
    await requestsAt(59),
    await requestsAt(60),
  ]).toEqual([1, 1, 2]);
  useLaunchesStore.setState({ launches: null });
  expect(await requestsAt(61)).toBe(3);
});

test.each([
  ['http://127.0.0.1/live/index.M3U8?token=1', true],
  ['http://127.0.0.1/watch?v=a.m3u8', false],
  ['javascript:alert(1)', null],
  ['', null],
])('stream address "%s" is a playlist: %s', (stream, expected) => {
  const url = getStreamUrl({ addresses: { stream } });
  expect(url && isPlaylistUrl(url)).toBe(expected);
});
