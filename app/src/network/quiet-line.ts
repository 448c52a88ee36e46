import { useRequestsUnderWay } from './request';

/** Longer than the pause between a reply and the request that it leads to. */
const QUIET_MS = 500;
const LONGEST_WAIT_MS = 10_000;

/** Resolves once the screen in front has had the connection to itself for as long as it needs. */
export const whenLineIsQuiet = (): Promise<void> =>
  new Promise((resolve) => {
    let quiet: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = useRequestsUnderWay.subscribe((count) => {
      clearTimeout(quiet);
      if (count === 0) quiet = setTimeout(resolve, QUIET_MS);
    });
    setTimeout(() => {
      stopWatching();
      resolve();
    }, LONGEST_WAIT_MS);
  });
