import { expect, test } from 'vitest';

import { readClockTime, writeClockTime } from './clock-time';

test.each([
  [
    '22:00',
    ['22:00', '2200', '22', '22.00', '22h00', '2200H', '22:00:00', '２２：００', ' 22 : 00 '],
  ],
  ['22:00', ['10pm', '10 PM', '10:00 p.m.', '10p', '10:00\u202fPM', '22:00 pm', '10 ng gabi']],
  ['06:30', ['06:30', '6h30', '0630', '6.30am', '06;30', '6:30 ng umaga', '6:30 n.u.']],
  ['00:00', ['0', '00:00', '24:00', '12am', '12 mn', 'Midnight', 'hatinggabi', '12 ng gabi']],
  ['12:00', ['1200H', '12pm', '12nn', '12 noon', 'tanghali']],
  ['00:15', ['12:15 AM', '0:15am']],
])('reads %s however it is typed', (time, typings) => {
  expect(typings.map(readClockTime)).toEqual(typings.map(() => [time]));
});

test.each([
  '',
  ' ',
  '25:00',
  '24:01',
  '10:60',
  '10:5',
  '22 am',
  '0 pm',
  '5nn',
  '-1',
  '10 xm',
  'constructor',
  '12345',
])('does not guess at "%s"', (typed) => expect(readClockTime(typed)).toEqual([]));

test.each([
  ['10', ['10:00', '22:00']],
  ['9:30', ['09:30', '21:30']],
  ['630', ['06:30', '18:30']],
  ['12', ['00:00', '12:00']],
])('"%s" may be AM or PM', (typed, times) => expect(readClockTime(typed)).toEqual(times));

test('reads back every time that it writes', () => {
  const pad = (value: number) => String(value).padStart(2, '0');
  const times = Array.from(
    { length: 1440 },
    (_, at) => `${pad(Math.floor(at / 60))}:${pad(at % 60)}`,
  );
  expect(times.flatMap((time) => readClockTime(writeClockTime(time)))).toEqual(times);
  expect(writeClockTime('00:05')).toBe('12:05 AM');
});
