import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { RECORDED_DIR } from '@tfm/stand-in/recorded';

import { findChromium } from '../tests/support/chromium';
import { findProgram } from '../tests/support/programs';

// npm test [suite ...]: runs every suite, or those named. A suite whose need is not met is skipped
// with a notice, except in CI, where that is a failure.
const NEEDS = {
  captures: { met: existsSync(RECORDED_DIR), lack: `no agency captures in ${RECORDED_DIR}` },
  chromium: { met: findChromium() !== undefined, lack: 'no Chromium on the PATH or in CHROMIUM' },
  nginx: { met: findProgram('nginx') !== undefined, lack: 'no nginx on the PATH' },
};

const SUITES: Record<string, { command: string; needs?: (keyof typeof NEEDS)[] }> = {
  lint: { command: 'npm run -s lint' },
  types: { command: 'npm run -s types' },
  unit: { command: 'vitest run --project unit' },
  app: { command: 'jest --rootDir app --config app/jest.config.js' },
  server: { command: 'vitest run --project server' },
  recorded: { command: 'vitest run --project recorded', needs: ['captures'] },
  native: { command: 'vitest run --project native' },
  browser: { command: 'playwright test --project browser', needs: ['chromium'] },
  replay: { command: 'playwright test --project replay', needs: ['chromium', 'captures'] },
  proxy: { command: 'playwright test --project proxy', needs: ['chromium', 'nginx'] },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !(name in SUITES));
if (unknown) {
  console.error(`There is no suite "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}`);
  process.exit(1);
}

const run = (name: string): 'passed' | 'failed' | 'skipped' => {
  const { command, needs = [] } = SUITES[name];
  console.log(`\n== ${name}`);
  const lack = needs.map((need) => NEEDS[need]).find(({ met }) => !met)?.lack;
  if (lack) {
    console.log(`Not run: ${lack}.`);
    return process.env.CI ? 'failed' : 'skipped';
  }
  return spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0 ? 'passed' : 'failed';
};

const outcomes = names.map(run);
const count = (outcome: string): number => outcomes.filter((other) => other === outcome).length;
console.log(`\n${names.map((name, index) => `${name.padEnd(10)}${outcomes[index]}`).join('\n')}`);
console.log(
  `suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
process.exitCode = count('failed') > 0 ? 1 : 0;
