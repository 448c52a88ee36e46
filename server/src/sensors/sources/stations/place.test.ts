import { expect, it } from 'vitest';

import { townOfStation } from './place';

it.each([
  ['Sta Cruz, Laguna AWS', 'Santa Cruz', 'Laguna'],
  ['STA. CRUZ,ZAMBALES', 'Santa Cruz', 'Zambales'],
  ['Sample Farm, Dasmarinas Cavite', 'Dasmariñas', 'Cavite'],
  ['San Jose del Monte, Bulacan', 'San Jose Del Monte', 'Bulacan'],
  ['Roxas, Mindoro Oriental', 'Roxas', 'Oriental Mindoro'],
  ['Magsaysay, Mis. Oriental', 'Magsaysay', 'Misamis Oriental'],
  ['Carmen, North Cotabato', 'Carmen', 'Cotabato'],
  ['Brgy. San Isidro, Lucban, Quezon', 'Lucban', 'Quezon'],
  ['Sample Park, Quezon City', 'Quezon', 'Metro Manila'],
  ['Samal, Davao del Norte', 'Samal', 'Davao del Norte'],
  ['Dumaguete Synoptic Station', 'Dumaguete', 'Negros Oriental'],
  ['Siquijor AWS', 'Siquijor', 'Siquijor'],
])('places "%s"', (name, town, province) => {
  expect(townOfStation(name)).toMatchObject({
    name: expect.stringMatching(new RegExp(town, 'i')),
    province,
  });
});

it.each([
  ['San Miguel AWS', 'several towns have the name'],
  ['Isabela AWS', 'it names a province, and the towns of that name are elsewhere'],
  ['Sample Estate, Cebu', 'a province does not mean its capital'],
  ['Virac, Benguet', 'the town of that name is in another province'],
  ['Sample Farm AWS', 'it names no place'],
  ['', 'it is empty'],
])('leaves "%s" unplaced: %s', (name) => {
  expect(townOfStation(name)).toBeNull();
});
