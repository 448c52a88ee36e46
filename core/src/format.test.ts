import fc from 'fast-check';
import { expect, it } from 'vitest';

import { nov, speakerAt } from '../../tests/support/made-up-forecast';
import { phTime } from './time-formats';

it('writes any instant as moment does', () => {
  const { format } = speakerAt(0, 'en');
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.parse('2100-01-01') }), (ms) => {
      expect([format.full(ms), format.hour(ms), format.weekday(ms), format.longDate(ms)]).toEqual(
        ['ddd D MMM YYYY, h:mm A [PHT]', 'h A', 'dddd', 'D MMMM'].map((form) =>
          phTime(ms).format(form),
        ),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('gives midnight to the day that it ends', () => {
  const [en, fil] = (['en', 'fil'] as const).map((language) => speakerAt(0, language).format);
  const midnightMs = nov(16, '00:00');
  expect([en.dayHour(midnightMs), en.dayTime(midnightMs)]).toEqual(Array(2).fill('Sun midnight'));
  expect(fil.dayHour(midnightMs)).toBe('Lin hatinggabi');
  expect([en.dayHour(nov(16, '01:00')), en.dayTime(nov(16, '00:10'))]).toEqual([
    'Mon 1 AM',
    'Mon 12:10 AM',
  ]);
});
