import type { Dating } from '@tfm/core/freshness';
import type { City } from '@tfm/core/schemas/cities';
import type { Cyclone } from '@tfm/core/schemas/cyclones';
import type { HazardArea } from '@tfm/core/schemas/hazards';
import type { Warning } from '@tfm/core/schemas/warnings';
import { warningsFromOtherCopies } from '@tfm/core/warnings/from-other-copies';
import { WARNING_SOURCE_IDS } from '@tfm/core/warnings/products';
import { useMemo } from 'react';

import { type Copy, useCopy } from '@/store/copies';

import { citiesEndpoint } from './cities';
import { cyclonesEndpoint } from './cyclones';
import { type Endpoint, type Resource, useResource } from './resource';

export const warningsEndpoint: Endpoint<Warning[]> = { path: '/warnings', essential: true };

const hazardAreasEndpoint: Endpoint<HazardArea[]> = { path: '/hazard-areas' };

const useHeldCopy = <Body>({ path }: Endpoint<Body>, wanted: boolean): Copy<Body> | null =>
  useCopy<Body>(wanted ? path : '') ?? null;

/**
 * Every warning in the country. A device with no copy of them, such as one that was upgraded while
 * offline, gets what its hazard areas and cyclones say, with every source marked unread.
 */
export const useWarnings = (wanted = true): Resource<Warning[]> => {
  const resource = useResource(wanted ? warningsEndpoint : null);
  const lacksCopy = useCopy(wanted ? warningsEndpoint.path : '') === null;
  const areas = useHeldCopy<HazardArea[]>(hazardAreasEndpoint, lacksCopy);
  const standsIn = lacksCopy && (areas !== null || resource.failure !== null);
  const cyclones = useHeldCopy<Cyclone[]>(cyclonesEndpoint, standsIn);
  const towns = useHeldCopy<City[]>(citiesEndpoint, areas !== null);

  const substitute = useMemo(() => {
    const dating: Dating | undefined = (areas ?? cyclones)?.dating;
    const data = warningsFromOtherCopies(
      areas?.body ?? [],
      cyclones?.body ?? [],
      towns?.body ?? [],
    );
    return dating && data.length > 0 ? { data, dating } : null;
  }, [areas, cyclones, towns]);

  return useMemo(
    () =>
      substitute
        ? { ...resource, ...substitute, unreadSources: WARNING_SOURCE_IDS, loading: false }
        : resource,
    [resource, substitute],
  );
};
