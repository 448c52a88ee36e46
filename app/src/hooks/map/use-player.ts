import type { Dating } from '@tfm/core/freshness';
import { SATELLITE_OPAQUE } from '@tfm/core/layers';
import { type DatedFrame, frameAfter, frameNearest, isPlayable } from '@tfm/core/map/loop';
import type { Look } from '@tfm/core/raster/palette-alpha';
import type { LayerDef } from '@tfm/core/schemas/layers';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useScreenShown } from '@/hooks/common/use-screen-shown';
import { fetchPicture } from '@/network/frames';
import type { MapPicture } from '@/platform/MapSurface.types';
import { useCacheClearings } from '@/store/cache';
import { useSetting } from '@/store/settings';

import { type LoopFrames, useLoopFrames } from './use-loop-frames';

/** The last frame stays this many turns, so that the eye finds the end of the loop. */
const TURNS_ON_LAST_FRAME = 3;
/** A finger that passes over a frame does not download it. */
const SCRUB_SETTLE_MS = 200;

export interface Player {
  frames: LoopFrames;
  /** For the map to draw. */
  picture: MapPicture | null;
  /** What the map has drawn. Every time on screen comes from this. */
  shown: MapPicture | null;
  onPictureShown(picture: MapPicture | null): void;
  /** The frame asked for, which may yet have to arrive. */
  wanted: DatedFrame | undefined;
  /** Of the layer's still, so that looking back through a fresh loop is not "stale". */
  dating: Dating | null;
  awaitingPicture: boolean;
  playable: boolean;
  playing: boolean;
  toggle(): void;
  seek(timeMs: number): void;
}

interface Cursor {
  layerId: string | null;
  /** Null follows the still as new frames come. */
  timeMs: number | null;
  playing: boolean;
}

/** Fetches a frame's picture. Until it is ready, gives the layer's last one. */
const usePicture = (
  layerId: string | null,
  frame: DatedFrame | undefined,
  look: Look,
  {
    enabled,
    delayMs,
    onFailure,
  }: { enabled: boolean; delayMs: number; onFailure(frame: DatedFrame): void },
): MapPicture | null => {
  const [ready, setReady] = useState<{ source: string; picture: MapPicture } | null>(null);
  // A picture goes with its layer, and with its file when the cache is cleared.
  const source = `${layerId} ${useCacheClearings()}`;
  useEffect(() => {
    if (layerId === null || !frame || !enabled) return;
    let current = true;
    const start = (): void =>
      void fetchPicture(layerId, frame, look).then(
        (picture) => current && setReady({ source, picture }),
        () => current && onFailure(frame),
      );
    const timer = delayMs > 0 ? setTimeout(start, delayMs) : void start();
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [layerId, frame, look, enabled, delayMs, onFailure, source]);
  return ready?.source === source ? ready.picture : null;
};

/** Plays one raster layer. It downloads the still, and the rest only once asked to play. */
export const usePlayer = (
  layerId: string | null,
  def: LayerDef | undefined,
  opacity = 1,
): Player => {
  const frames = useLoopFrames(layerId, def);
  const { usable, held, resting, standBy, skip } = frames;
  const onScreen = useScreenShown();
  const speedMs = useSetting('animSpeedMs');
  const solid = def?.solid ?? layerId === SATELLITE_OPAQUE;
  const look = useMemo(() => ({ opacity, solid }), [opacity, solid]);
  const playable = isPlayable(usable);

  const [cursor, setCursor] = useState<Cursor>({ layerId, timeMs: null, playing: false });
  // Someone who comes back to the map expects the present, not the frame at which they left.
  if (cursor.layerId !== layerId || (!onScreen && cursor.timeMs !== null)) {
    setCursor({ layerId, timeMs: null, playing: false });
  }
  const playing = cursor.playing && playable;
  const wanted = cursor.timeMs === null ? resting : frameNearest(usable, cursor.timeMs);

  const [shown, onPictureShown] = useState<MapPicture | null>(null);
  const isHeld = wanted !== undefined && held.includes(wanted.url);
  const fetched = usePicture(layerId, wanted, look, {
    enabled: onScreen,
    delayMs: cursor.timeMs === null || playing || isHeld ? 0 : SCRUB_SETTLE_MS,
    onFailure: skip,
  });
  const meanwhile = usePicture(layerId, standBy, look, {
    enabled: onScreen && !fetched && !isHeld,
    delayMs: 0,
    onFailure: skip,
  });
  const picture = fetched ?? meanwhile;

  const nextToFetch = playing ? usable.find(({ url }) => !held.includes(url)) : undefined;
  usePicture(layerId, nextToFetch, look, { enabled: true, delayMs: 0, onFailure: skip });

  const askedAtMs = useRef(0);
  const arrivedMs = shown && shown.url === wanted?.url ? shown.timeMs : null;
  const nextMs = arrivedMs === null ? undefined : frameAfter(usable, arrivedMs)?.timeMs;
  useEffect(() => {
    if (!playing || arrivedMs === null || nextMs === undefined) return;
    const turnMs = speedMs * (nextMs < arrivedMs ? TURNS_ON_LAST_FRAME : 1);
    // The time that a frame took to draw comes out of its turn, unless it was late.
    const tookMs = Date.now() - askedAtMs.current;
    const timer = setTimeout(
      () => {
        askedAtMs.current = Date.now();
        setCursor((now) => ({ ...now, timeMs: nextMs }));
      },
      tookMs < 2 * speedMs ? turnMs - tookMs : turnMs,
    );
    return () => clearTimeout(timer);
  }, [playing, arrivedMs, nextMs, speedMs]);

  const moveTo = (frame: DatedFrame | undefined, play: boolean): void =>
    setCursor({
      layerId,
      playing: play,
      timeMs: frame && (play || frame !== resting) ? frame.timeMs : null,
    });
  const inLoop = usable.some(({ url }) => url === shown?.url);
  return {
    frames,
    picture,
    shown: picture && shown,
    onPictureShown,
    wanted,
    dating: (picture && (inLoop ? resting : shown)?.dating) ?? null,
    awaitingPicture: !picture && (frames.list.loading || (onScreen && wanted !== undefined)),
    playable,
    playing,
    toggle: () => {
      const from = shown ? frameNearest(usable, shown.timeMs) : wanted;
      moveTo(playing || !from ? from : frameAfter(usable, from.timeMs), !playing);
    },
    seek: (timeMs) => moveTo(frameNearest(usable, timeMs), false),
  };
};
