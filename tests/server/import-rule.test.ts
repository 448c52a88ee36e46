import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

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
  ['app/src/platform/a.ts', '@/components/common/Card', false],
  ['server/src/forecast/a.ts', '../sensors', true],
  ['server/src/forecast/a.ts', '../sensors/store', false],
  ['server/src/forecast/a.ts', '../cyclones', false],
  ['server/src/sensors/sources/tides/a.ts', '../../../forecast', false],
  ['server/src/sensors/sources/tides/a.ts', '../../store', true],
  ['server/src/sensors/a.ts', '../feeds/client', true],
  ['server/src/feeds/a.ts', '../places', false],
  ['server/src/http/a.ts', '../services', false],
  ['server/src/unlisted/a.ts', '../clock', false],
  ['server/src/a.ts', '@tfm/core/time', true],
  ['app/src/a.ts', '@tfm/core/time', true],
])('%s may import %s: %s', async (filePath, from, allowed) => {
  const [{ errorCount }] = await eslint.lintText(`export { a } from '${from}';\n`, { filePath });
  expect(errorCount === 0).toBe(allowed);
});
