const PARENT_CHECK_EVERY_MS = 500;

/** Resolves on Ctrl-C, on a request to end, or when the terminal or the npm that started us goes. */
export const toldToStop = (): Promise<unknown> =>
  new Promise((stop) => {
    // The listeners stay: under npm, one Ctrl-C can arrive twice, and must not cut the stop short.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

    // npm passes a signal only to its shell, and Debian's then dies without passing it on.
    if (process.env.npm_lifecycle_event) {
      const parent = process.ppid;
      setInterval(() => process.ppid !== parent && stop(null), PARENT_CHECK_EVERY_MS).unref();
    }
  });
