import { expect, it } from 'vitest';

import { expectSurvivesMutations } from '../../../../../tests/support/mutations';
import { readStationTable } from './read';

const ROW = {
  'Site ID': '9001',
  'Site Name': 'Sample&#039;s&nbsp;Ni&ntilde;o  AWS',
  Temperature: '26 °C',
  Humidity: '91 %',
  'Wind Speed': '7.2 km/hr',
  'Wind Direction': 'SSE',
  Precipitation: '4 mm/hr',
  Pressure: '1003.4',
  'Last Updated': 'November 5, 2026, 12:10 am',
};

const page = (row: object) => {
  const [head, body] = [Object.keys(row).join('<th>'), Object.values(row).join('<td>')];
  return Buffer.from(`<table><tr><td>Menu</table><table><tr><th>${head}<tr><td>${body}</table>`);
};
const read = (change: object) => readStationTable(page({ ...ROW, ...change }))[0];

it('reads a row, whatever the order of the columns', () => {
  expect(read({})).toEqual({
    code: '9001',
    name: "Sample's Niño AWS",
    timeMs: Date.parse('2026-11-05T00:10+08:00'),
    tempC: 26,
    humidityPct: 91,
    windKph: 7.2,
    windFromDeg: 157.5,
    hourRainMm: 4,
    pressureHpa: 1003.4,
  });
  expect(readStationTable(page(Object.fromEntries(Object.entries(ROW).reverse())))).toEqual([
    read({}),
  ]);
});

it.each([
  ['Temperature', '-- °C', 'tempC'],
  ['Temperature', '0 °C', 'tempC'],
  ['Temperature', '40 °F', 'tempC'],
  ['Humidity', '140 %', 'humidityPct'],
  ['Pressure', '--', 'pressureHpa'],
  ['Pressure', '503.2', 'pressureHpa'],
  ['Pressure', '1071', 'pressureHpa'],
  ['Precipitation', ' mm/hr', 'hourRainMm'],
  ['Precipitation', '-999 mm/hr', 'hourRainMm'],
  ['Wind Speed', '0 km/hr', 'windFromDeg'],
])('with a %s of "%s", %s is missing', (column, text, field) => {
  expect(read({ [column]: text })).toHaveProperty(field, null);
});

it('refuses another page, and a table whose times it cannot read', () => {
  expect(() => readStationTable(Buffer.from('<h1>Not found</h1>'))).toThrow(
    'not the station table',
  );
  expect(() => read({ 'Last Updated': 'soon' })).toThrow('no row with');
});

it('survives a damaged page', () => expectSurvivesMutations(page(ROW), readStationTable));

it('refuses a table with far more rows than there are stations', () => {
  const long = page(ROW)
    .toString()
    .replace(/<\/table>$/, '<tr><td>1'.repeat(2000));
  expect(() => readStationTable(Buffer.from(long))).toThrow('has 2001 rows');
});
