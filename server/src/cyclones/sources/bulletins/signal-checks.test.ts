import { expect, it } from 'vitest';

import { isWholeCell } from './signal-checks';

it.each([
  ['Luzon', 'The northern portion of Aurora (Dilasag, Casiguran), and Batanes', true, true],
  ['Mindanao', 'Dinagat Islands and Siargao Island', true, true],
  ['Luzon', 'Aurora (Dilasag, Casiguran,', false, false],
  ['Visayas', 'The northernmost portion of Cebu (Medellin) including', false, false],
  ['Luzon', 'ueva Ecija, the rest of Aurora', true, false],
  ['Luzon', 'Aurora Dilasag, Casiguran)', true, false],
  ['Visayas', 'Nueva Ecija', true, false],
])('%s: "%s" is whole between rules: %s; without them: %s', (islandGroup, text, ruled, unruled) => {
  expect([true, false].map((isRuled) => isWholeCell({ islandGroup, text }, isRuled))).toEqual([
    ruled,
    unruled,
  ]);
});
