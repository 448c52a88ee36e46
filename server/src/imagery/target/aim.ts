import { viewPointOf } from '@tfm/core/geo/geostationary';
import type { Position } from '@tfm/core/geo/position';

import type { ScanHeader } from '../../formats/himawari/header';

/** Where JMA pointed the target area for one scan. It is stored as JSON. */
export type Aim = Pick<ScanHeader, 'view' | 'firstLine' | 'columns' | 'lines'>;

export const aimOf = ({ view, firstLine, columns, lines }: ScanHeader): Aim => ({
  view,
  firstLine,
  columns,
  lines,
});

export const isAimedAt = ({ view, firstLine, columns, lines }: Aim, place: Position): boolean => {
  const { column, line } = viewPointOf(view, place);
  return column >= 1 && column <= columns && line >= firstLine && line < firstLine + lines;
};
