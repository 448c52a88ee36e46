import { create } from 'zustand';

import { config } from '@/config';

/** Long enough for a satellite frame on a weak signal. */
const TIMEOUT_MS = 45_000;

/** Also judged from failed requests: a prepaid phone with no load still reports a connection. */
export const useIsOffline = create(() => false);

/** `rejected` is the server saying that the request itself is wrong (4xx). */
export type Failure = 'offline' | 'unavailable' | 'rejected';

export class RequestError extends Error {
  constructor(
    readonly failure: Failure,
    readonly status?: number,
  ) {
    super(status ? `the server answered ${status}` : 'the server could not be reached');
  }
}

export const failureOf = (error: unknown): Failure =>
  error instanceof RequestError ? error.failure : 'unavailable';

/** Asks our server, and reads a successful or not-modified reply with `read`. */
export const request = async <Result>(
  path: string,
  read: (response: Response) => Promise<Result>,
  init: Pick<RequestInit, 'method' | 'headers' | 'body'> = {},
): Promise<Result> => {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(config.serverUrl + path, { ...init, signal: timeout.signal });
    const { ok, status } = response;
    const result = ok || status === 304 ? { value: await read(response) } : null;
    useIsOffline.setState(false);
    if (result) return result.value;
    // Read to its end, so that the connection can be used again.
    void response.text().catch(() => undefined);
    throw new RequestError(status < 500 && status !== 429 ? 'rejected' : 'unavailable', status);
  } catch (error) {
    if (error instanceof RequestError) throw error;
    // A body that cannot be read counts too: that is what a carrier's "no load" page looks like.
    useIsOffline.setState(true);
    throw new RequestError('offline');
  } finally {
    clearTimeout(timer);
  }
};
