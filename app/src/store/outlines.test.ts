import { loadOutlines } from './outlines';

test('the outlines load on demand and place a position', async () => {
  const { townAt } = await loadOutlines();
  expect(townAt({ lat: 14.73, lon: 121.06 })?.name).toBe('Quezon City');
});
