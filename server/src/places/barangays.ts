import { nameWords } from '@tfm/core/places/names';
import type { City, CityMatch } from '@tfm/core/schemas/cities';

import generated from './barangays.generated.json' with { type: 'json' };

const SHORTEST_ALONE = 3;
const MOST_WORDS = 8;
const TITLES = new Set(['barangay', 'brgy', 'bgy']);

interface Barangay {
  key: string;
  name: string;
  /** Its town's index. */
  town: number;
}

const untitledWords = (text: string): string[] =>
  nameWords(text).filter((word) => !TITLES.has(word));

/** Sorted by key. The generated file has each town's barangays with bars between them. */
const indexBarangays = (cities: readonly City[]): Barangay[] => {
  const namesByTown = new Map(generated.map(({ id, barangays }) => [id, barangays.split('|')]));
  return cities
    .flatMap(({ id }, town) =>
      (namesByTown.get(id) ?? []).map((name) => {
        const key = untitledWords(name.replace(/\(.*/, '')).join('');
        return { key, name, town };
      }),
    )
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));
};

const startingWith = (index: readonly Barangay[], start: string): Barangay[] => {
  const firstFrom = (key: string): number => {
    let low = 0;
    for (let high = index.length; low < high;) {
      const middle = (low + high) >> 1;
      if (index[middle].key < key) low = middle + 1;
      else high = middle;
    }
    return low;
  };
  return index.slice(firstFrom(start), firstFrom(`${start}~`));
};

/**
 * Finds towns by one of their barangays, typed alone or beside its town or province. Whole names
 * come first, then the order of `cities`. No wrong letter is forgiven: 42,000 names leave no room.
 */
export const createBarangaySearch = (
  cities: readonly City[],
  searchTowns: (query: string, limit: number) => CityMatch[],
): ((query: string) => CityMatch[]) => {
  let index: Barangay[] | undefined;

  return (query) => {
    const barangays = (index ??= indexBarangays(cities));
    const words = untitledWords(query).slice(0, MOST_WORDS);
    const best = new Map<number, { name: string; lettersShort: number }>();

    const offer = (own: string[], around: string[]): void => {
      const typed = own.join('');
      if (around.length === 0 && typed.length < SHORTEST_ALONE) return;
      const named = startingWith(barangays, typed);
      if (named.length === 0) return;
      const towns = searchTowns(around.join(' '), cities.length).filter(({ guess }) => !guess);
      const townIds = new Set(towns.map(({ id }) => id));
      for (const { key, name, town } of named) {
        if (around.length > 0 && !townIds.has(cities[town].id)) continue;
        const lettersShort = key.length - typed.length;
        if (lettersShort < (best.get(town)?.lettersShort ?? Infinity))
          best.set(town, { name, lettersShort });
      }
    };

    offer(words, []);
    for (let split = 1; split < words.length; split += 1) {
      const [head, tail] = [words.slice(0, split), words.slice(split)];
      offer(head, tail);
      offer(tail, head);
    }
    return [...best]
      .sort(
        ([a, one], [b, other]) =>
          Math.sign(one.lettersShort) - Math.sign(other.lettersShort) || a - b,
      )
      .map(([town, { name }]) => ({ ...cities[town], barangay: name }));
  };
};
