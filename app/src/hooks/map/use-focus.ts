import { PAR_CORNERS } from '@tfm/core/geo/par';
import { type Bounds, boundsOf } from '@tfm/core/geo/position';
import type { DatedFrame } from '@tfm/core/map/loop';
import type { LayerDef } from '@tfm/core/schemas/layers';
import { useEffect, useRef } from 'react';

import type { MapViewport } from '@/platform/map/shapes';
import { useMapFocus } from '@/store/map-focus';

const PAR_BOUNDS = boundsOf(PAR_CORNERS);

const frame = (bounds: Bounds): void => useMapFocus.setState({ bounds: { ...bounds } });

const showsAll = ({ north, south, east, west }: Bounds): boolean =>
  north >= PAR_BOUNDS.north &&
  south <= PAR_BOUNDS.south &&
  east >= PAR_BOUNDS.east &&
  west <= PAR_BOUNDS.west;

/** The bounds to frame: the PAR, until a screen, a radar or a cyclone's close-up asks for others. */
export const useFocus = (
  def: LayerDef | undefined,
  resting: DatedFrame | undefined,
  viewport: MapViewport | null,
): { focus: Bounds; showAll?(): void } => {
  const closeUpId = def?.typhoonId;
  const framedId = useRef<string | undefined>(undefined);
  useEffect(() => {
    if (framedId.current === closeUpId || (closeUpId && !resting)) return;
    framedId.current = closeUpId;
    if (closeUpId && resting) frame(resting.bounds);
  }, [closeUpId, resting]);

  return {
    focus: useMapFocus(({ bounds }) => bounds) ?? PAR_BOUNDS,
    showAll: viewport && !showsAll(viewport.bounds) ? () => frame(PAR_BOUNDS) : undefined,
  };
};
