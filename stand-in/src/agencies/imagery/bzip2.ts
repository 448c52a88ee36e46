import type Bzip2 from 'bzip2-wasm';

/** JMA packs each 900,000 bytes as a stream of its own. */
const JMA_STREAM_BYTES = 900_000;

let loading: Promise<Bzip2> | undefined;

const library = (): Promise<Bzip2> =>
  (loading ??= import('bzip2-wasm').then(async ({ default: Library }) => {
    const bzip2 = new Library();
    await bzip2.init();
    return bzip2;
  }));

/** Packs bytes as several bzip2 streams joined. */
export const packJoined = async (
  bytes: Uint8Array,
  streamBytes = JMA_STREAM_BYTES,
): Promise<Buffer> => {
  const bzip2 = await library();
  const streams: Uint8Array[] = [];
  for (let at = 0; at < bytes.length; at += streamBytes) {
    const part = bytes.subarray(at, at + streamBytes);
    streams.push(bzip2.compress(part, 9, Math.ceil(part.length * 1.01) + 600));
  }
  return Buffer.concat(streams);
};

export const unpackFirstStream = async (bytes: Uint8Array): Promise<Buffer> =>
  Buffer.from((await library()).decompress(bytes, JMA_STREAM_BYTES));
