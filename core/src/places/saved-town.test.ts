import { expect, test } from 'vitest';

import type { SavedPlace } from './saved-place';
import { withTown } from './saved-town';

const mended = (name: string, province: string | null, lat: number, lon: number) =>
  withTown({
    kind: province ? 'city' : 'station',
    name,
    province,
    lat,
    lon,
    customLabel: 'Bahay',
  } as SavedPlace);

test('a located place that was named after the nearest centre takes its town, and keeps its label', () => {
  expect(mended('San Jose del Monte', 'Bulacan', 14.78, 121.04)).toMatchObject({
    name: 'Caloocan',
    province: 'Metro Manila',
    townId: '1380100000',
    customLabel: 'Bahay',
  });
});

test('a town chosen by name stays, though its listed centre lay in the next town', () => {
  expect(mended('Pateros', 'Metro Manila', 14.5391, 121.0726)).toMatchObject({
    name: 'Pateros',
    townId: '1381701000',
  });
});

test('a station gains its town and keeps its name', () => {
  expect(mended('Sto. Niño', null, 14.65, 121.1)).toMatchObject({
    name: 'Sto. Niño',
    province: null,
    townId: '1380700000',
  });
});

test('a place in Sabah is in no town', () => {
  expect(mended('Balabac', 'Palawan', 5.98, 116.07).townId).toBeNull();
});

test('a weather station that was saved at the centre of a town moves to where it stands', () => {
  const guessed = {
    kind: 'station',
    stationId: 'rain-5020',
    lat: 16.42,
    lon: 120.59,
  } as SavedPlace;
  expect(withTown(guessed)).toMatchObject({ lat: 16.4505, lon: 120.5936, townId: '1401110000' });
  expect(withTown({ ...guessed, located: false })).toMatchObject({ lat: 16.42, lon: 120.59 });
});
