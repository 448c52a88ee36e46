import { mercatorY } from '../geo/mercator';
import type { Bounds, Position } from '../geo/position';
import { pointsPerDegree } from './camera';

const CAPTION_SIDES = ['right', 'left', 'above', 'below'] as const;
export type CaptionSide = (typeof CAPTION_SIDES)[number];

/** A marker and the room that its caption needs, in points. */
interface Captioned extends Position {
  size: number;
  caption: { width: number; height: number } | null;
  /** It is drawn only with its caption, and holds no room until then: a town's name. */
  optional?: boolean;
}

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 0.5 &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 0.5;

/** From the middle of a marker to the middle of its caption. */
export const captionOffset = (
  side: CaptionSide,
  size: number,
  { width, height }: { width: number; height: number },
): { x: number; y: number } => ({
  x: ({ right: 1, left: -1, above: 0, below: 0 }[side] * (size + width)) / 2,
  y: ({ right: 0, left: 0, above: -1, below: 1 }[side] * (size + height)) / 2,
});

/**
 * The side on which each caption is wholly in view, and covers no marker and no earlier caption.
 * Null where none is free.
 */
export const placeCaptions = (
  markers: readonly Captioned[],
  { zoom, bounds }: { zoom: number; bounds: Bounds },
): (CaptionSide | null)[] => {
  const scale = pointsPerDegree(zoom);
  const bodies = markers.map<Box>(({ lat, lon, size }) => ({
    x: lon * scale,
    y: -mercatorY(lat) * scale,
    width: size,
    height: size,
  }));
  const taken = bodies.filter((_, index) => !markers[index].optional);
  const inView = ({ x, y, width, height }: Box): boolean =>
    x - width / 2 >= bounds.west * scale &&
    x + width / 2 <= bounds.east * scale &&
    y - height / 2 >= -mercatorY(bounds.north) * scale &&
    y + height / 2 <= -mercatorY(bounds.south) * scale;
  const isFree = (box: Box): boolean => inView(box) && !taken.some((other) => overlap(box, other));
  return markers.map(({ size, caption, optional }, index) => {
    const body = bodies[index];
    if (!caption || (optional && !isFree(body))) return null;
    for (const side of CAPTION_SIDES) {
      const { x, y } = captionOffset(side, size, caption);
      const box = { ...caption, x: body.x + x, y: body.y + y };
      if (!isFree(box)) continue;
      taken.push(box, body);
      return side;
    }
    return null;
  });
};
