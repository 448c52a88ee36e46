import { expect, test } from 'vitest';

import { isDemo, readSettings } from './settings';

test('by default it listens on loopback and is live', () => {
  const settings = readSettings({ PORT: '', FEED_MIRROR: ' ' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 8080, DATA_DIR: 'data' });
  expect(isDemo(settings)).toBe(false);
});

test('values are read as people type them', () => {
  expect(
    readSettings({
      PORT: ' 9000\r',
      FEED_MIRROR: 'http://127.0.0.1:9/',
      CLOCK_START: '2020-06-26T23:00+08:00',
      SOURCES_OFF: 'radar, tides ',
    }),
  ).toMatchObject({
    PORT: 9000,
    FEED_MIRROR: 'http://127.0.0.1:9',
    CLOCK_START: Date.parse('2020-06-26T15:00Z'),
    SOURCES_OFF: ['radar', 'tides'],
  });
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['FEED_MIRROR', 'localhost:9'],
  ['CLOCK_START', '2020-06-26 23:00'],
  ['CLOCK_START', '2020-06-26T23:00:00'],
  ['SOURCE_HEADERS', '{radar'],
  ['SOURCE_HEADERS', '{"radar": "x"}'],
  ['SOURCE_HEADERS', '{"radar": {"bad name": "x"}}'],
  ['GEFS_URL', 'https://example.org/gefs'],
  ['TRUST_PROXY', 'everyone'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^Setting ${name}: .+$`));
});
