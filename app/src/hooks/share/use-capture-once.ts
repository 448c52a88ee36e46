import { useRef } from 'react';

/** For a card to call when it is laid out or loaded, which is just before it is painted. */
export const useCaptureOnce = (
  captureCard: () => Promise<string | null>,
  onCaptured: (uri: string | null) => void,
): (() => void) => {
  const started = useRef(false);
  return () => {
    if (started.current) return;
    started.current = true;
    new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted)))
      .then(captureCard)
      .then(onCaptured, () => onCaptured(null));
  };
};
