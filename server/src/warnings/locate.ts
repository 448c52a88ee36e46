import type { Position } from '@tfm/core/geo/position';
import type { HazardArea, HazardGeometry } from '@tfm/core/schemas/hazards';
import { type Office, officeOf } from '@tfm/core/warnings/offices';

import type { Town } from '../places';
import { type Province, provincesCoded, provincesNamed, townsNamed } from '../places';
import type { NamedPlace } from './sources/rainfall-warnings/places';

export type Located = Pick<HazardArea, 'name' | 'scope' | 'province' | 'townId' | 'geometry'>;

const pointAt = ({ lat, lon }: Position): HazardGeometry => ({
  type: 'Point',
  coordinates: [lon, lat],
});

const atTown = (town: Town): Located => ({
  name: town.name,
  scope: 'town',
  province: town.province,
  townId: town.id,
  geometry: pointAt(town),
});

const overProvince = ({ name, centre }: Province): Located => ({
  name,
  scope: 'province',
  province: name,
  townId: null,
  geometry: pointAt(centre),
});

const unplaced = (name: string, province: string | null = null): Located => ({
  name,
  scope: 'unplaced',
  province,
  townId: null,
  geometry: null,
});

/** "Isabela City" is in Basilan, and "Cotabato City" is not in Cotabato. */
const saysCity = (name: string): boolean => /\bcity\b/i.test(name);

/** A town named without its province: found only if no other could be meant. */
const soleTown = (name: string, office?: Office): Town | undefined => {
  const towns = townsNamed(name).filter(
    ({ isCity, province }) =>
      (isCity || !saysCity(name)) && (!office || officeOf(province) === office),
  );
  return towns.length === 1 ? towns[0] : undefined;
};

/** An advisory's area, by its name or else its province code. */
export const locateAdvised = (name: string, code = ''): Located[] => {
  const named = saysCity(name) ? [] : provincesNamed(name);
  if (named.length > 0) return named.map(overProvince);
  const town = soleTown(name);
  if (town && saysCity(name)) return [atTown(town)];
  // The capital region's four districts have province codes of their own.
  const coded = code.startsWith('13') ? provincesNamed('Metro Manila') : provincesCoded(code);
  if (coded.length > 0) return coded.map(overProvince);
  return [town ? atTown(town) : unplaced(name)];
};

const MOST_WORDS_UNPARTED = 12;

/** The names in a list typed without its commas; empty unless every word is part of a known one. */
const namesRunTogether = (text: string, isKnown: (name: string) => boolean): string[] => {
  const words = text.split(' ');
  if (words.length > MOST_WORDS_UNPARTED) return [];
  const names: string[] = [];
  for (let start = 0; start < words.length;) {
    let end = words.length;
    while (end > start && !isKnown(words.slice(start, end).join(' '))) end -= 1;
    if (end === start) return [];
    names.push(words.slice(start, end).join(' '));
    start = end;
  }
  return names;
};

/** Town names repeat across provinces, so each is matched within the one that it is listed under. */
export const locateWarned = ({ name, towns }: NamedPlace, office: Office): Located[] => {
  const provinces = saysCity(name) ? [] : provincesNamed(name);
  if (provinces.length === 0) {
    // What a city has in brackets are its districts.
    const town = soleTown(name, office);
    if (town) return [atTown(town)];
    const several = namesRunTogether(
      name,
      (part) =>
        !saysCity(part) && provincesNamed(part).some((one) => officeOf(one.name) === office),
    );
    if (several.length > 1) {
      return several.flatMap((part, index) =>
        locateWarned({ name: part, towns: index === several.length - 1 ? towns : [] }, office),
      );
    }
    return towns.length > 0 ? towns.map((part) => unplaced(`${part} (${name})`)) : [unplaced(name)];
  }
  if (towns.length === 0) return provinces.map(overProvince);

  const within = (townName: string): Town | undefined =>
    provinces.flatMap((province) => province.townsNamed(townName))[0];
  return towns.flatMap((townName) => {
    const town = within(townName) ?? (saysCity(townName) ? soleTown(townName, office) : undefined);
    if (town) return atTown(town);
    const several = namesRunTogether(townName, (part) => !!within(part));
    return several.length > 0
      ? several.flatMap((part) => within(part) ?? []).map(atTown)
      : unplaced(townName, provinces[0].name);
  });
};
