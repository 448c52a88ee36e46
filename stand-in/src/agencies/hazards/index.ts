import type { Position } from '@tfm/core/geo/position';
import { floorTo, HOUR_MS } from '@tfm/core/time';
import { type Office, officeOf } from '@tfm/core/warnings/offices';

import type { Agency } from '../../agency';
import { rainFieldAt, type World } from '../../world';
import { capAgency, type CapDocument, capDocument } from './cap';
import PROVINCES from './provinces.generated.json' with { type: 'json' };
import { NO_WARNING, warningMessage, warningsAgency, type WarningText } from './warnings-page';

const WARNING_EVERY_MS = 3 * HOUR_MS;
const ADVISORY_EVERY_MS = 12 * HOUR_MS;
/** 05:00 in the Philippines. */
const FIRST_ADVISORY_MS = -3 * HOUR_MS;

/** In mm/h, and above what an afternoon shower gives. Lower than PAGASA's own, as the storm's rain is. */
const COLOURS = [
  { colour: 'Red', from: 12 },
  { colour: 'Orange', from: 7 },
  { colour: 'Yellow', from: 3.5 },
] as const;

/** The highest rain rate at a place over the coming hours. */
const peakRain = (world: World, fromMs: number, hours: number): ((place: Position) => number) => {
  const fields = [0, 1 / 3, 2 / 3, 1].map((share) =>
    rainFieldAt(world, fromMs + share * hours * HOUR_MS),
  );
  return ({ lat, lon }) => Math.max(...fields.map((field) => field(lat, lon)));
};

const advisoriesAt = (world: World, nowMs: number): CapDocument[] => {
  const latestMs = floorTo(nowMs - FIRST_ADVISORY_MS, ADVISORY_EVERY_MS) + FIRST_ADVISORY_MS;
  const regions = [...new Set(PROVINCES.map(({ code }) => code.slice(0, 2)))];
  const advisedAt = (region: string, sentMs: number) => {
    const rain = peakRain(world, sentMs, 18);
    return PROVINCES.filter(({ code }) => code.startsWith(region))
      .map(({ name, code, outline, towns }) => ({
        name,
        code,
        outlines: [outline],
        rate: Math.max(...towns.map(rain)),
      }))
      .filter(({ rate }) => rate >= COLOURS[2].from);
  };
  return regions.flatMap((region) =>
    [latestMs - ADVISORY_EVERY_MS, latestMs].flatMap((sentMs) => {
      const before = advisedAt(region, sentMs - ADVISORY_EVERY_MS);
      const provinces = advisedAt(region, sentMs);
      if (before.length + provinces.length === 0) return [];
      const isSevere = provinces.some(({ rate }) => rate >= COLOURS[0].from);
      return capDocument({
        id: `${region}-${sentMs}`,
        sentMs,
        region: `Region ${region}`,
        kind: provinces.length === 0 ? 'Final' : isSevere ? 'Severe' : 'Moderate',
        replaces: before.length > 0 ? `${region}-${sentMs - ADVISORY_EVERY_MS}` : undefined,
        provinces: provinces.length > 0 ? provinces : before,
      });
    }),
  );
};

const levelsAt = (world: World, office: Office, issuedMs: number): WarningText['levels'] => {
  const rain = peakRain(world, issuedMs, 3);
  const isCapital = office === 'ncrprsd';
  const spell = (name: string): string =>
    isCapital
      ? name.replace('ñ', 'n')
      : name.replace(/[ -](.)/g, (_, first: string) => first.toUpperCase());
  return COLOURS.flatMap((level) => {
    const places = PROVINCES.filter(({ name }) => officeOf(name) === office).flatMap(
      ({ name, towns }) => {
        const warned = towns.filter(
          (town) => COLOURS.find(({ from }) => rain(town) >= from) === level,
        );
        const list =
          warned.length < towns.length
            ? `(${warned.map((town) => spell(town.name)).join(', ')})`
            : '';
        return warned.length > 0 ? `${isCapital ? '' : '#'}${spell(name)}${list}` : [];
      },
    );
    return places.length > 0
      ? { colour: level.colour, places: places.join(', '), landslides: !isCapital }
      : [];
  });
};

const messageAt = (world: World, office: Office, nowMs: number): string => {
  const issuedMs = floorTo(nowMs, WARNING_EVERY_MS);
  const number = Math.max(1, 4 + Math.floor((issuedMs - world.startMs) / WARNING_EVERY_MS));
  const levels = levelsAt(world, office, issuedMs);
  if (levels.length > 0)
    return warningMessage({ office, number: String(number), issuedMs, levels });
  return levelsAt(world, office, issuedMs - WARNING_EVERY_MS).length > 0
    ? warningMessage({ office, number: `${number} FINAL`, issuedMs, levels })
    : NO_WARNING;
};

/** Flood advisories and heavy rainfall warnings for wherever the world's storms rain. */
export const hazardAgencies = (world: World): Agency[] => [
  capAgency((nowMs) => advisoriesAt(world, nowMs)),
  warningsAgency((office, nowMs) => [messageAt(world, office, nowMs)]),
];
