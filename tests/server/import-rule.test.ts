import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();

test.each([
  ['core/src/a.ts', '@tfm/server/clock', false],
  ['core/src/a.ts', 'node:fs', false],
  ['core/src/a.ts', 'react', false],
  ['server/src/a.ts', '@tfm/stand-in/world', false],
  ['server/src/a.ts', '../../app/src/App', false],
  ['stand-in/src/a.ts', '@tfm/server/clock', false],
  ['app/src/a.ts', '@tfm/server/clock', false],
  ['app/src/a.ts', '@tfm/core/schemas/forecast', false],
  ['app/src/screens/a.ts', 'react-native-maps', false],
  ['app/src/platform/a.ts', 'react-native-maps', true],
  ['server/src/a.ts', '@tfm/core/time', true],
  ['app/src/a.ts', '@tfm/core/time', true],
])('%s may import %s: %s', async (filePath, from, allowed) => {
  const [{ errorCount }] = await eslint.lintText(`export { a } from '${from}';\n`, { filePath });
  expect(errorCount === 0).toBe(allowed);
});
