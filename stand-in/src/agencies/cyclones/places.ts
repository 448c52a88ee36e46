import { SIGNAL_WINDS_KPH } from '@tfm/core/cyclones/category';
import { isInsidePar } from '@tfm/core/geo/par';
import { bearingDeg, distanceKm, type Position } from '@tfm/core/geo/position';

export const ISLAND_GROUPS = ['Luzon', 'Visayas', 'Mindanao'] as const;
type IslandGroup = (typeof ISLAND_GROUPS)[number];

export interface Signal {
  level: number;
  /** Empty for an island group that has no area under this signal. */
  areas: Record<IslandGroup, string>;
}

const LANDMARKS = (
  [
    ['Basco', 'Batanes', 'Luzon', 20.45, 121.97],
    ['Aparri', 'Cagayan', 'Luzon', 18.36, 121.64],
    ['Laoag City', 'Ilocos Norte', 'Luzon', 18.2, 120.59],
    ['Echague', 'Isabela', 'Luzon', 16.71, 121.68],
    ['La Trinidad', 'Benguet', 'Luzon', 16.46, 120.59],
    ['Dagupan City', 'Pangasinan', 'Luzon', 16.04, 120.33],
    ['Baler', 'Aurora', 'Luzon', 15.76, 121.56],
    ['Cabanatuan City', 'Nueva Ecija', 'Luzon', 15.49, 120.97],
    ['Iba', 'Zambales', 'Luzon', 15.33, 119.98],
    ['Quezon City', 'Metro Manila', 'Luzon', 14.65, 121.05],
    ['Infanta', 'Quezon', 'Luzon', 14.74, 121.65],
    ['Ambulong', 'Batangas', 'Luzon', 14.09, 121.06],
    ['Daet', 'Camarines Norte', 'Luzon', 14.11, 122.96],
    ['Virac', 'Catanduanes', 'Luzon', 13.58, 124.23],
    ['Legazpi City', 'Albay', 'Luzon', 13.14, 123.74],
    ['Calapan City', 'Oriental Mindoro', 'Luzon', 13.41, 121.18],
    ['Masbate City', 'Masbate', 'Luzon', 12.37, 123.62],
    ['Puerto Princesa City', 'Palawan', 'Luzon', 9.74, 118.74],
    ['Catarman', 'Northern Samar', 'Visayas', 12.5, 124.64],
    ['Borongan City', 'Eastern Samar', 'Visayas', 11.61, 125.43],
    ['Tacloban City', 'Leyte', 'Visayas', 11.24, 125.0],
    ['Roxas City', 'Capiz', 'Visayas', 11.59, 122.75],
    ['Cebu City', 'Cebu', 'Visayas', 10.32, 123.89],
    ['Surigao City', 'Surigao del Norte', 'Mindanao', 9.79, 125.49],
    ['Hinatuan', 'Surigao del Sur', 'Mindanao', 8.37, 126.34],
  ] as const
).map(([town, province, islandGroup, lat, lon]) => ({ town, province, islandGroup, lat, lon }));

const QUARTERS = ['North', 'East', 'South', 'West'];
const DIAGONALS = ['Northeast', 'Southeast', 'Southwest', 'Northwest'];

/** One of sixteen points, as bulletins write them: `West Northwest`. */
export const compassWords = (degrees: number): string => {
  const point = Math.round(degrees / 22.5) % 16;
  const quarter = QUARTERS[Math.round(point / 4) % 4];
  const diagonal = DIAGONALS[Math.floor(point / 4)];
  return [quarter, `${quarter} ${diagonal}`, diagonal, `${quarter} ${diagonal}`][point % 4];
};

export const describePlace = (position: Position): string => {
  const [{ landmark, km }] = LANDMARKS.map((near) => ({
    landmark: near,
    km: distanceKm(near, position),
  })).sort((a, b) => a.km - b.km);
  const name = `${landmark.town}, ${landmark.province}`;
  if (km < 40) return `In the vicinity of ${name}`;
  const way = compassWords(bearingDeg(landmark, position));
  const distance = (Math.round(km / 5) * 5).toLocaleString('en');
  return `${distance} km ${way} of ${name}${isInsidePar(position) ? '' : ' (OUTSIDE PAR)'}`;
};

const listed = (names: string[]): string =>
  new Intl.ListFormat('en', { type: 'conjunction' }).format(names);

/** Signals for the provinces near a stretch of track, with wind falling off from the centre. */
export const signalsFor = (fixes: (Position & { windKph: number })[]): Signal[] => {
  const levels = LANDMARKS.map((landmark) => {
    const windKph = Math.max(
      ...fixes.map((fix) => fix.windKph * Math.exp(-distanceKm(fix, landmark) / 240)),
    );
    return Object.values(SIGNAL_WINDS_KPH).filter(({ from }) => windKph >= from).length;
  });
  const areasOf = (level: number, group: IslandGroup): string =>
    listed(
      LANDMARKS.filter(
        ({ islandGroup }, index) => levels[index] === level && islandGroup === group,
      ).map(({ province }) => province),
    );
  return [5, 4, 3, 2, 1]
    .filter((level) => levels.includes(level))
    .map((level) => ({
      level,
      areas: {
        Luzon: areasOf(level, 'Luzon'),
        Visayas: areasOf(level, 'Visayas'),
        Mindanao: areasOf(level, 'Mindanao'),
      },
    }));
};
