import { expect, it } from 'vitest';

import { withRoomForBadge } from './outlook-markers';

const TAGAYTAY = { lat: 14.1, lon: 120.95, chancePct: null };
const MANILA = { lat: 14.6, lon: 121, chancePct: 80 };
const DAVAO = { lat: 7.07, lon: 125.6, chancePct: 20 };

it('the wetter of two crowded places keeps its badge, until the map is zoomed in', () => {
  expect(withRoomForBadge([TAGAYTAY, MANILA, DAVAO], 5, 36)).toEqual([MANILA, DAVAO]);
  expect(withRoomForBadge([TAGAYTAY, MANILA, DAVAO], 8, 36)).toHaveLength(3);
});
