import { isPosition } from '@tfm/core/places/chosen-position';
import type { City } from '@tfm/core/schemas/cities';

import { defineRecord, salvageList } from './record';

const MOST_KEPT = 8;

const isCity = (value: unknown): value is City => {
  const { id, name, province } = (value ?? {}) as City;
  return isPosition(value) && [id, name, province].every((text) => typeof text === 'string');
};

/** Newest first. */
const recentRecord = defineRecord<City[]>({
  name: 'recent-searches',
  initial: [],
  quiet: true,
  salvage: salvageList(isCity),
});

export const useRecentSearches = (): City[] => recentRecord.use((cities) => cities);

export const rememberSearch = (city: City): Promise<boolean> =>
  recentRecord.update((cities) =>
    [city, ...cities.filter(({ id }) => id !== city.id)].slice(0, MOST_KEPT),
  );

export const forgetSearches = (): Promise<boolean> => recentRecord.update(() => []);
