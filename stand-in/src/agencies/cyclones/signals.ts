import { SIGNAL_WINDS_KPH } from '@tfm/core/cyclones/category';

import type { CycloneState } from '../../world';
import { type IslandGroup, listed, type Province, PROVINCES, roughKm, type Town } from './towns';

export interface Signal {
  level: number;
  /** Empty for an island group that has no area under this signal. */
  areas: Record<IslandGroup, string>;
  /** The towns that those words stand for. */
  townIds: string[];
}

/** How far ahead each level looks: its lead time, and the six hours until the next bulletin. */
const HOURS_AHEAD = [42, 30, 24, 18, 18];
export const SIGNAL_HOURS = Array.from({ length: 15 }, (_, step) => step * 3);
const WIND_FALLS_OFF_KM = 240;

/** Islands that bulletins name apart from their province's mainland. */
const ISLANDS: Record<string, { name: string; towns: string[] }> = {
  Cagayan: { name: 'Babuyan Islands', towns: ['Calayan'] },
  Quezon: {
    name: 'Polillo Islands',
    towns: ['Polillo', 'Burdeos', 'Panukulan', 'Patnanungan', 'Jomalig'],
  },
  Masbate: {
    name: 'Ticao and Burias Islands',
    towns: ['Batuan', 'Monreal', 'San Fernando', 'San Jacinto', 'San Pascual', 'Claveria'],
  },
  'Occidental Mindoro': { name: 'Lubang Islands', towns: ['Lubang', 'Looc'] },
};

const levelOf = (town: Town, ahead: readonly (CycloneState | null)[]): number => {
  const windsKph = ahead.map((fix) =>
    fix ? fix.windKph * Math.exp(-roughKm(fix, town) / WIND_FALLS_OFF_KM) : 0,
  );
  const reached = HOURS_AHEAD.findLastIndex((hours, index) =>
    windsKph.some(
      (kph, at) => SIGNAL_HOURS[at] <= hours && kph >= SIGNAL_WINDS_KPH[index + 1].from,
    ),
  );
  return reached + 1;
};

const mean = (towns: readonly Town[], key: 'lat' | 'lon'): number =>
  towns.reduce((sum, town) => sum + town[key], 0) / towns.length;

const sideOf = (part: readonly Town[], whole: readonly Town[]): string => {
  const [north, east] = (['lat', 'lon'] as const).map((key) => mean(part, key) - mean(whole, key));
  if (Math.hypot(north, east) < 0.05) return 'central';
  if (Math.abs(north) > Math.abs(east)) return north > 0 ? 'northern' : 'southern';
  return east > 0 ? 'eastern' : 'western';
};

interface Entry {
  level: number;
  text: string;
  towns: Town[];
}

/** A province's towns by level, as a bulletin words them. */
const entriesOf = ({ name, towns }: Province, levelAt: (town: Town) => number): Entry[] => {
  const islands = towns.filter((town) => ISLANDS[name]?.towns.includes(town.name));
  const mainland = towns.filter((town) => !islands.includes(town));
  const islandLevel = Math.max(0, ...islands.map(levelAt));
  const townLevels = mainland.map(levelAt);
  const levels = [...new Set(townLevels)].sort((a, b) => b - a);
  const entries = levels.map((level, index): Entry => {
    const part = mainland.filter((_, at) => townLevels[at] === level);
    const withIslands = islands.length > 0 && islandLevel === level;
    const land = islands.length > 0 && !withIslands ? `mainland ${name}` : name;
    const portion = `the ${sideOf(part, mainland)} portion of ${land} (${part.map((town) => town.name).join(', ')})`;
    const text =
      levels.length === 1
        ? land
        : level === levels.at(-1) && index > 0
          ? `the rest of ${land}`
          : portion;
    return withIslands
      ? { level, text: `${text} including ${ISLANDS[name].name}`, towns: [...part, ...islands] }
      : { level, text, towns: part };
  });
  return islands.length === 0 || levels.includes(islandLevel)
    ? entries
    : [{ level: islandLevel, text: ISLANDS[name].name, towns: islands }, ...entries];
};

/** Signals for the towns near a track, given at each of `SIGNAL_HOURS`. */
export const signalsFor = (ahead: readonly (CycloneState | null)[]): Signal[] => {
  const entries = PROVINCES.flatMap((province) =>
    entriesOf(province, (town) => levelOf(town, ahead)).map((entry) => ({ ...entry, province })),
  );
  return [5, 4, 3, 2, 1].flatMap((level) => {
    const own = entries.filter((entry) => entry.level === level);
    const cell = (group: IslandGroup): string =>
      listed(
        own.filter(({ province }) => province.islandGroup === group).map(({ text }) => text),
      ).replace(/^t/, 'T');
    const townIds = own.flatMap(({ towns }) => towns.map(({ id }) => id));
    const areas = { Luzon: cell('Luzon'), Visayas: cell('Visayas'), Mindanao: cell('Mindanao') };
    return own.length > 0 ? { level, areas, townIds } : [];
  });
};

/** The provinces with a coast whose highest signal there is within these levels. */
export const coastsUnder = (signals: readonly Signal[], from: number, to: number): string[] =>
  PROVINCES.filter(({ towns }) => {
    const coastal = new Set(towns.filter(({ isCoastal }) => isCoastal).map(({ id }) => id));
    const level = signals.find(({ townIds }) => townIds.some((id) => coastal.has(id)))?.level ?? 0;
    return level >= from && level <= to;
  }).map(({ name }) => (ISLANDS[name] ? `${name} including ${ISLANDS[name].name}` : name));
