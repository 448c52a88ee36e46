import { device } from '@/platform/device';

/**
 * The work's result, or `fallback` once the time is up. It uses the background timer, because a
 * plain one stands still while an Android app is out of sight.
 */
export const within = <Result>(
  limitMs: number,
  work: Promise<Result>,
  fallback: Result,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const stop = device.every(limitMs, () => {
      stop();
      resolve(fallback);
    });
    work.then(resolve, reject).finally(stop);
  });
