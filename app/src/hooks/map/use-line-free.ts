import { useEffect, useState } from 'react';

const LONGEST_WAIT_FOR_PICTURE_MS = 10_000;

/** Turns true, for good, once the first picture has had the connection to itself for long enough. */
export const useLineFree = (awaitingPicture: boolean): boolean => {
  const [free, setFree] = useState(false);
  useEffect(() => {
    const waitMs = awaitingPicture ? LONGEST_WAIT_FOR_PICTURE_MS : 0;
    const timer = setTimeout(() => setFree(true), waitMs);
    return () => clearTimeout(timer);
  }, [awaitingPicture]);
  return free;
};
