import fc from 'fast-check';
import { expect, test } from 'vitest';

import { matchWithTypo } from './typos';

const LETTERS = [...'abc'];

const withinOneEdit = (word: string): string[] =>
  [...word, ''].flatMap((letter, at) => {
    const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
    return [
      head + tail,
      head + tail.slice(0, 1) + letter + tail.slice(1),
      ...LETTERS.flatMap((other) => [head + other + tail, head + other + letter + tail]),
    ];
  });

test('agrees with trying every edit', () => {
  const word = fc.string({ unit: fc.constantFrom(...LETTERS), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(word, word, (typed, name) => {
      const edits = withinOneEdit(typed);
      const isStart = edits.some((edit) => name.startsWith(edit));
      expect(matchWithTypo(typed, name)).toBe(
        edits.includes(name) ? 'whole' : isStart ? 'start' : null,
      );
    }),
    { seed: 3, numRuns: 5000 },
  );
});
