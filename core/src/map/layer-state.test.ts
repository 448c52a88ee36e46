import { expect, test } from 'vitest';

import { DEFAULT_LAYER_STATES, type LayerState, withLayer } from './layer-state';

const shown = (states: LayerState[]) =>
  states
    .filter(({ visible }) => visible)
    .map(({ layerId }) => layerId)
    .sort();

test('one raster at a time, and any number of vectors', () => {
  const radar = withLayer(DEFAULT_LAYER_STATES, { id: 'doppler-cebu', group: 'doppler' }, true);
  expect(shown(withLayer(radar, { id: 'rain-gauges', group: 'sensors' }, true))).toEqual([
    'cyclone-update',
    'doppler-cebu',
    'par',
    'rain-gauges',
  ]);
});
