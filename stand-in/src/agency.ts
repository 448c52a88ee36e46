export interface FeedRequest {
  method: string;
  /** The address that the server meant to ask: `https://HOST/PATH?QUERY`. */
  url: URL;
  headers: Record<string, string | string[] | undefined>;
  form: URLSearchParams;
  /** The time on the scenario's clock. */
  nowMs: number;
}

/** A large file that is made only where it is read. */
export interface SparseFile {
  length: number;
  /** `end` is exclusive. */
  read(start: number, end: number): Uint8Array | Promise<Uint8Array>;
}

/** The stand-in adds ETags and serves byte ranges of any body. */
export interface FeedReply {
  status?: number;
  type?: string;
  headers?: Record<string, string>;
  body: string | Uint8Array | SparseFile;
}

/** Plays one feed in its own format, and returns undefined for requests that are not its own. */
export type Agency = (
  request: FeedRequest,
) => FeedReply | undefined | Promise<FeedReply | undefined>;

export interface Scenario {
  about: string;
  /** For a replay of a past day; without it the scenario is timed from the present. */
  clockStart?: string;
  /** The first agency that answers a request wins; a request that none answers is a 404. */
  agencies(startMs: number): Agency[];
}

export const html = (body: string | Uint8Array): FeedReply => ({
  type: 'text/html; charset=UTF-8',
  body,
});

export const json = (value: unknown): FeedReply => ({
  type: 'application/json',
  body: JSON.stringify(value),
});
