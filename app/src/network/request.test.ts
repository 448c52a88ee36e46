import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createElement } from 'react';

import { queryClient } from './query-client';
import { request, useIsOffline } from './request';
import { fetchCopy, useResource } from './resource';

const never = () => new Promise(() => {});
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const outcomeOf = (path) => request(path, (reply) => reply.json()).catch(({ failure }) => failure);

queryClient.setQueryDefaults([], { gcTime: Infinity });

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  useIsOffline.setState(false);
});

describe('while Android has stopped the timers', () => {
  it('a copy is fetched, kept, and noted as one to keep longest', async () => {
    global.fetch = async () => Response.json(['Parañaque']);
    global.putAppOutOfSight();
    expect((await fetchCopy({ path: '/towns', essential: true })).body).toEqual(['Parañaque']);
    expect(JSON.parse(await AsyncStorage.getItem('cache-index')).value).toMatchObject([
      { key: 'towns.json', essential: true },
    ]);
  });

  it('a request that hangs still ends', async () => {
    global.fetch = never;
    global.putAppOutOfSight();
    const outcome = outcomeOf('/hangs');
    await pass(45_000);
    expect(await outcome).toBe('offline');
  });
});

it('is offline within 10 s of silence, and takes the reply if it comes after all', async () => {
  let answer;
  global.fetch = (url) => (url.endsWith('/ping') ? never() : new Promise((go) => (answer = go)));
  const outcome = outcomeOf('/late');
  await pass(10_000);
  expect(useIsOffline.getState()).toBe(true);
  answer(Response.json('late'));
  expect(await outcome).toBe('late');
  expect(useIsOffline.getState()).toBe(false);
});

it('is not offline while one request stalls and the server answers others', async () => {
  global.fetch = async (url) =>
    url.endsWith('/ping') ? new Response(null, { status: 204 }) : never();
  const outcome = outcomeOf('/stalls');
  await pass(30_000);
  expect(useIsOffline.getState()).toBe(false);
  await pass(15_000);
  await outcome;
});

it('is not offline while a download fills a 400 kbit/s line for 30 s', async () => {
  let line;
  const body = new ReadableStream({ start: (controller) => void (line = controller) });
  global.fetch = async (url) => (url.endsWith('/ping') ? never() : new Response(body));
  const download = request('/frame.png', (reply) => reply.bytes(), { binary: true });
  for (let second = 0; second < 30; second += 1) {
    line.enqueue(new Uint8Array(50_000));
    await pass(1000);
    expect(useIsOffline.getState()).toBe(false);
  }
  line.close();
  expect((await download).length).toBe(1_500_000);
});

it('tries again soon after a first failure, however many came before the last success', async () => {
  let status = 503;
  global.fetch = jest.fn(async () => Response.json([], { status }));
  const { result } = renderHook(() => useResource({ path: '/flaky' }), {
    wrapper: (props) => createElement(QueryClientProvider, { client: queryClient, ...props }),
  });
  const refresh = () => act(() => result.current.refresh());
  for (let tries = 0; tries < 12; tries += 1) await refresh();
  status = 200;
  await refresh();
  status = 503;
  await refresh();
  global.fetch.mockClear();
  await act(() => pass(3000));
  expect(global.fetch).toHaveBeenCalledTimes(1);
});
