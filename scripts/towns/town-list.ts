import { readFileSync } from 'node:fs';

import { distanceKm, type Position } from '@tfm/core/geo/position';
import { foldName, nameKey } from '@tfm/core/places/names';
import { townAt } from '@tfm/core/places/outlines';
import { parse } from 'csv-parse/sync';

import type { Town } from '../../server/src/places/towns';
import { openGazetteer } from './gazetteer';
import { OTHER_NAMES } from './other-names';
import { readRegister, type Registered } from './register';

/** A position that was only nudged over a border keeps GeoNames' height. */
const SAME_HEIGHT_KM = 2;

/** Points inside the towns that GeoNames misses or misplaces. */
const readCorrections = (): Map<string, Position> =>
  new Map(
    parse<Record<string, string>>(readFileSync(new URL('corrections.csv', import.meta.url)), {
      columns: true,
    }).map(({ psgc, lat, lon }) => [psgc, { lat: Number(lat), lon: Number(lon) }]),
  );

/** People say "City" where the bare name would also mean a province or another town. */
const spokenName = (town: Registered, register: Registered[]): string => {
  const isAmbiguous =
    town.isCity &&
    register.some(
      (other) =>
        (other !== town && other.name === town.name) ||
        `${foldName(other.province)} `.startsWith(`${foldName(town.name)} `),
    );
  return isAmbiguous ? `${town.name} City` : town.name;
};

/** Every city and municipality: by class, then by population, which GeoNames often lacks. */
export const buildTownList = (): Town[] => {
  const register = readRegister();
  const corrections = readCorrections();
  const gazetteer = openGazetteer();
  const labels = register.map(({ name, province }) => `${name}, ${province}`);
  const stray = Object.keys(OTHER_NAMES).filter((label) => !labels.includes(label));
  if (stray.length > 0)
    throw new Error(`Other names are given for no such town: ${stray.join('; ')}`);

  return register
    .map((town, index) => {
      const found = gazetteer.find(town);
      const site = corrections.get(town.id) ?? found;
      if (!site || townAt(site)?.id !== town.id)
        throw new Error(
          `${labels[index]} has no position in its outline: add ${town.id} to corrections.csv`,
        );
      const otherNames = [town.oldName, ...(OTHER_NAMES[labels[index]] ?? [])].filter(
        (other) => other && nameKey(other) !== nameKey(town.name),
      );
      const nearHeightM = found && distanceKm(found, site) <= SAME_HEIGHT_KM ? found.heightM : null;
      const listed: Town = {
        id: town.id,
        name: spokenName(town, register),
        province: town.province,
        lat: site.lat,
        lon: site.lon,
        ...(otherNames.length > 0 && { otherNames }),
        isCity: town.isCity,
        heightM: nearHeightM ?? gazetteer.findInside(town)?.heightM ?? null,
      };
      return {
        listed,
        rank: Number(town.isCity) + Number(town.isHighlyUrbanised),
        population: found?.population ?? 0,
      };
    })
    .sort(
      (a, b) =>
        b.rank - a.rank || b.population - a.population || Number(a.listed.id) - Number(b.listed.id),
    )
    .map(({ listed }) => listed);
};
