import { expect, test } from 'vitest';

import { createSensorSearch } from './search';

const search = createSensorSearch(
  ['Sto. Niño', 'Tumana Bridge', 'Rosario Bridge'].map((name) => ({ name })),
);

test.each([
  ['santo nino', ['Sto. Niño']],
  [' STO NIÑ', ['Sto. Niño']],
  ['bridge tum', ['Tumana Bridge']],
  ['bridge', ['Tumana Bridge', 'Rosario Bridge']],
  ['br', []],
  ['ridge', []],
])('"%s" finds %j', (query, names) => {
  expect(search(query).map(({ name }) => name)).toEqual(names);
});
