/** Reads a feed's bytes only when they differ from the last that were read. */
export const unlessUnchanged = <Result>(
  read: (bytes: Buffer) => Promise<Result>,
): ((bytes: Buffer) => Promise<Result>) => {
  let last: { bytes: Buffer; result: Result } | undefined;
  return async (bytes) => {
    if (!last?.bytes.equals(bytes)) last = { bytes, result: await read(bytes) };
    return last.result;
  };
};
