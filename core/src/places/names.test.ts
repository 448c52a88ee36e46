import { expect, test } from 'vitest';

import { foldName, nameKey } from './names';

test.each([
  ['City of Sto. Tomás', 'santo tomas'],
  ['  LAS\u00a0PIN\u0303AS  CITY ', 'las pinas'],
  ['Lungsod ng Maynila', 'maynila'],
  ['Brooke’s Point', 'brookes point'],
  ['Gen.Trias', 'general trias'],
  ['Ｃｅｂｕ', 'cebu'],
  ['Mari\u200bkina', 'marikina'],
  ['constructor', 'constructor'],
  ['🌧', ''],
])('%s folds to "%s"', (typed, folded) => expect(foldName(typed)).toBe(folded));

test('keys ignore how a name is divided', () => {
  expect(nameKey('Lapu-Lapu City')).toBe(nameKey('LAPULAPU'));
  expect(nameKey('IloiloCity')).toBe(nameKey('City of Iloilo'));
});
