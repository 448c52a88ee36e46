import { isInsidePar } from '@tfm/core/geo/par';
import { bearingDeg, distanceKm, type Position } from '@tfm/core/geo/position';

const LANDMARKS = (
  [
    ['Basco', 'Batanes', 20.45, 121.97],
    ['Aparri', 'Cagayan', 18.36, 121.64],
    ['Laoag City', 'Ilocos Norte', 18.2, 120.59],
    ['Echague', 'Isabela', 16.71, 121.68],
    ['La Trinidad', 'Benguet', 16.46, 120.59],
    ['Dagupan City', 'Pangasinan', 16.04, 120.33],
    ['Baler', 'Aurora', 15.76, 121.56],
    ['Cabanatuan City', 'Nueva Ecija', 15.49, 120.97],
    ['Iba', 'Zambales', 15.33, 119.98],
    ['Quezon City', 'Metro Manila', 14.65, 121.05],
    ['Infanta', 'Quezon', 14.74, 121.65],
    ['Ambulong', 'Batangas', 14.09, 121.06],
    ['Daet', 'Camarines Norte', 14.11, 122.96],
    ['Virac', 'Catanduanes', 13.58, 124.23],
    ['Legazpi City', 'Albay', 13.14, 123.74],
    ['Calapan City', 'Oriental Mindoro', 13.41, 121.18],
    ['Masbate City', 'Masbate', 12.37, 123.62],
    ['Puerto Princesa City', 'Palawan', 9.74, 118.74],
    ['Catarman', 'Northern Samar', 12.5, 124.64],
    ['Borongan City', 'Eastern Samar', 11.61, 125.43],
    ['Tacloban City', 'Leyte', 11.24, 125.0],
    ['Roxas City', 'Capiz', 11.59, 122.75],
    ['Cebu City', 'Cebu', 10.32, 123.89],
    ['Surigao City', 'Surigao del Norte', 9.79, 125.49],
    ['Hinatuan', 'Surigao del Sur', 8.37, 126.34],
  ] as const
).map(([town, province, lat, lon]) => ({ town, province, lat, lon }));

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
