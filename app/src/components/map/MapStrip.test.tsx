import '@/assets/translations';

import { render, screen } from '@testing-library/react-native';
import { HOUR_MS } from '@tfm/core/time';

import { useCycloneList } from '@/network/cyclones';

import { MapStrip } from './MapStrip';

jest.mock('@/navigators/navigation');
jest.mock('@/network/cyclones');
jest.mock('@/network/forecast');
jest.mock('@/network/warnings');

const NOW = Date.now();
const held = (data, { hoursAgo = 0, failure = null } = {}) => {
  const atMs = NOW - hoursAgo * HOUR_MS;
  const dating = { fetchedAtMs: atMs, dataTimeMs: atMs, staleAfterMs: atMs + HOUR_MS };
  return { data, dating, unreadSources: [], loading: false, failure };
};

test('an old word that there is no cyclone is marked while the server fails', () => {
  useCycloneList.mockReturnValue(held([], { hoursAgo: 5, failure: 'unavailable' }));
  render(<MapStrip />);
  expect(screen.getByText(/^Stale: cyclones were last checked at/)).toBeTruthy();
});
