import { nameKey } from '@tfm/core/places/names';
import { nearestOf } from '@tfm/core/places/nearest';
import { OTHER_PROVINCE_NAMES } from '@tfm/core/places/provinces';
import { matchWithTypo } from '@tfm/core/places/typos';

import { type Town, TOWNS } from './towns';

const SHORTEST_WITH_TYPO = 5;

export interface Province {
  name: string;
  /** The town nearest its middle, so that its marker is on land. */
  centre: Town;
  townsNamed(name: string): Town[];
}

/**
 * Finds by name, then by other name, then through one wrong letter. Unlike search it never completes
 * a name or chooses between guesses, since a warning on the wrong town is worse than an unplaced one.
 */
const indexByName = <T extends { name: string }>(
  items: readonly T[],
  otherNamesOf: (item: T) => readonly string[] = () => [],
): ((name: string) => T[]) => {
  const keyed = items.map((item) => ({
    item,
    key: nameKey(item.name),
    others: otherNamesOf(item).map(nameKey),
  }));
  return (name) => {
    const wanted = nameKey(name);
    let found = keyed.filter(({ key }) => key === wanted);
    if (found.length === 0) found = keyed.filter(({ others }) => others.includes(wanted));
    if (found.length === 0 && wanted.length >= SHORTEST_WITH_TYPO) {
      found = keyed.filter(({ key }) => matchWithTypo(wanted, key) === 'whole');
      if (found.length > 1) return [];
    }
    return found.map(({ item }) => item);
  };
};

const indexTowns = (towns: readonly Town[]): Province['townsNamed'] =>
  indexByName(towns, ({ name, otherNames = [] }) => [...otherNames, name.replace(/ \w\. /, ' ')]);

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

const PROVINCES = [...new Set(TOWNS.map(({ province }) => province))].map((name): Province => {
  const towns = TOWNS.filter(({ province }) => province === name);
  const middle = { lat: mean(towns.map(({ lat }) => lat)), lon: mean(towns.map(({ lon }) => lon)) };
  return { name, centre: nearestOf(towns, middle), townsNamed: indexTowns(towns) };
});

/** One province, or both halves of one that has been divided. */
export const provincesNamed: (name: string) => Province[] = indexByName(
  PROVINCES,
  ({ name }) => OTHER_PROVINCE_NAMES[name] ?? [],
);

/** By the province's two digits in a nine-digit PSGC. */
export const provincesCoded = (code: string): Province[] =>
  /^\d{4}0{5}$/.test(code)
    ? PROVINCES.filter(({ name }) =>
        TOWNS.some(
          ({ id, province }) => province === name && id.slice(2, 5) === `0${code.slice(2, 4)}`,
        ),
      )
    : [];

export const townsNamed: (name: string) => Town[] = indexTowns(TOWNS);
