import { expect, it } from 'vitest';

import { markTown } from './mark-town';

it.each([
  [
    'Dingalan, Aurora',
    'the southern portion of Aurora (San Luis, Dingalan)',
    'the southern portion of [Aurora] (San Luis, [Dingalan])',
  ],
  [
    'San Jose, Nueva Ecija',
    '#Tarlac(SanJose) #NuevaEcija(SanJoseCity, Lupao)',
    '#Tarlac(SanJose) #[NuevaEcija]([SanJose]City, Lupao)',
  ],
  [
    'Santa Ana, Cagayan',
    'mainland Cagayan (Sta. Ana, Santa Teresita)',
    'mainland [Cagayan] ([Sta. Ana], Santa Teresita)',
  ],
  [
    'Parañaque, Metro Manila',
    'METRO MANILA (Paranaque, Las Piñas)',
    '[METRO MANILA] ([Paranaque], Las Piñas)',
  ],
  ['Lal-lo, Cagayan', 'Cagayan (Lal-Lo, Lasam)', '[Cagayan] ([Lal-Lo], Lasam)'],
  ['Bay, Laguna', 'Bayombong and <b>Batanes</b>', 'Bayombong and <b>Batanes</b>'],
])('marks %s in "%s"', (place, text, marked) => {
  const [name, province] = place.split(', ');
  const runs = markTown(text, { id: '', name, province });
  expect(runs.map((run) => (run.marked ? `[${run.text}]` : run.text)).join('')).toBe(marked);
});
