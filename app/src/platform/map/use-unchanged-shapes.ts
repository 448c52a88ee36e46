import type { Position } from '@tfm/core/geo/position';
import { useState } from 'react';

import type { MapLine, MapPolygon } from './shapes';

const samePoints = (a: Position[], b: Position[]): boolean =>
  a === b ||
  (a.length === b.length && a.every(({ lat, lon }, at) => lat === b[at].lat && lon === b[at].lon));

const lookOf = ({ points, ...look }: MapPolygon | MapLine): string => JSON.stringify(look);

/** The same array for as long as the shapes look the same, so that a loop does not redraw them. */
export const useUnchangedShapes = <Shape extends MapPolygon | MapLine>(
  shapes: Shape[],
): Shape[] => {
  const [held, setHeld] = useState(shapes);
  const same =
    held.length === shapes.length &&
    held.every(
      (shape, at) =>
        lookOf(shape) === lookOf(shapes[at]) && samePoints(shape.points, shapes[at].points),
    );
  if (!same) setHeld(shapes);
  return same ? held : shapes;
};
