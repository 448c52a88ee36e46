import { expect, test } from 'vitest';

import { isQuiet } from './quiet-hours';

const quietAt = (time: string, quietStart: string | null, quietEnd: string | null) =>
  isQuiet({ quietStart, quietEnd }, Date.parse(`2026-11-15T${time}+08:00`), 480);

test.each([
  ['21:59:59', false],
  ['22:00:00', true],
  ['00:00:00', true],
  ['05:59:59', true],
  ['06:00:00', false],
])('22:00 to 06:00 at %s is quiet: %s', (time, quiet) => {
  expect(quietAt(time, '22:00', '06:00')).toBe(quiet);
});

test('hours within one day do not wrap', () => {
  const quiet = ['12:59', '13:00', '15:29', '15:30', '23:00'].map((time) =>
    quietAt(`${time}:00`, '13:00', '15:30'),
  );
  expect(quiet).toEqual([false, true, true, false, false]);
});

test.each([
  ['22:00', '22:00'],
  ['22:00', null],
  [null, '23:00'],
  [null, null],
])('%s to %s means none', (start, end) => {
  expect(quietAt('22:00:00', start, end)).toBe(false);
});

test("they follow the phone's zone", () => {
  const night = { quietStart: '22:00', quietEnd: '06:00' };
  const manilaNoon = Date.parse('2026-11-15T12:00:00+08:00');
  expect(isQuiet(night, manilaNoon, 480)).toBe(false);
  expect(isQuiet(night, manilaNoon, -300)).toBe(true);
});
