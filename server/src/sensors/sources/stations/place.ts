import { nameWords, plainWords } from '@tfm/core/places/names';
import { OTHER_PROVINCE_NAMES } from '@tfm/core/places/provinces';

import { type Town, TOWNS } from '../../../places';

const LONGEST_NAME_WORDS = 5;
const LONGEST_STATION_WORDS = 30;

/** A run of words, from `start` up to but not including `end`, that names something. */
interface Mention<Named> {
  named: Named;
  start: number;
  end: number;
}

const indexBy = <Named>(
  items: Iterable<Named>,
  namesOf: (item: Named) => string[][],
): Map<string, Named[]> => {
  const index = new Map<string, Named[]>();
  for (const item of items) {
    for (const key of new Set(namesOf(item).map((words) => words.join('')))) {
      index.set(key, [...(index.get(key) ?? []), item]);
    }
  }
  return index;
};

/** "Science City of Muñoz" and "Island Garden City of Samal" go by their last part. */
const TOWNS_BY_NAME = indexBy(TOWNS, ({ name }) => [
  nameWords(name),
  nameWords(name.replace(/^.* City of /, '')),
]);

/** The table also cuts a first word short, as in "Mis. Oriental". */
const PROVINCES_BY_NAME = indexBy(new Set(TOWNS.map(({ province }) => province)), (province) => {
  const names = [province, ...(OTHER_PROVINCE_NAMES[province] ?? [])].map(nameWords);
  const [first, ...rest] = names[0];
  return rest.length === 0 ? names : [...names, [first.slice(0, 3), ...rest]];
});

const mentionsIn = <Named>(words: string[], index: Map<string, Named[]>): Mention<Named>[] =>
  words.flatMap((_, start) =>
    words.slice(start, start + LONGEST_NAME_WORDS).flatMap((__, more) => {
      const end = start + more + 1;
      const found = index.get(words.slice(start, end).join('')) ?? [];
      return found.map((named) => ({ named, start, end }));
    }),
  );

const lengthOf = ({ start, end }: Mention<unknown>): number => end - start;

/** Names run from small to large, so the first town named is the one, in its longest reading. */
const firstNamed = (mentions: Mention<Town>[]): Town[] => {
  const [best] = mentions.toSorted((a, b) => a.start - b.start || lengthOf(b) - lengthOf(a));
  return mentions
    .filter(({ start, end }) => start === best.start && end === best.end)
    .map(({ named }) => named);
};

const only = (towns: Town[]): Town | null => (towns.length === 1 ? towns[0] : null);

/**
 * The town that a station's name gives, as in "Sta Ana, Cagayan AWS". Null where it gives none or
 * could mean several: a station in the wrong place is worse than one left off the map.
 */
export const townOfStation = (name: string): Town | null => {
  const words = nameWords(name).slice(0, LONGEST_STATION_WORDS);
  const towns = mentionsIn(words, TOWNS_BY_NAME);
  const provinces = mentionsIn(words, PROVINCES_BY_NAME);

  const inTheirProvince = towns.filter((town) =>
    provinces.some(({ named, start }) => named === town.named.province && start >= town.end),
  );
  if (inTheirProvince.length > 0) return only(firstNamed(inTheirProvince));

  // In "Science Garden, Quezon City" the last name is a city's, not a province's.
  const written = plainWords(name).map((word) => nameWords(word)[0] ?? word);
  const cities = towns.filter(
    ({ named, start, end }) =>
      named.isCity && written.join(' ').includes(`${words.slice(start, end).join(' ')} city`),
  );
  if (cities.length > 0) return only(firstNamed(cities));

  // Otherwise the town must lead the name. A province named after it makes it a namesake, and one
  // named in the same words, as in "Romblon Synop. Station", must be its own.
  const leading = towns.filter(({ start }) => start === 0);
  const end = Math.max(...leading.map(lengthOf));
  if (provinces.some((province) => province.end > end)) return null;
  const sameWords = provinces.filter((province) => lengthOf(province) === end);
  return only(
    firstNamed(leading).filter(({ province }) =>
      sameWords.every(({ named }) => named === province),
    ),
  );
};
