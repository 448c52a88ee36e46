import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, onTestFinished, test } from 'vitest';

import { createThreadLane } from './thread-lane';

const WORKER = `export default ({ name }) => {
  if (name === 'die') process.exit(1);
  while (name === 'spin');
  return name;
};`;

test('a task that never ends, or kills its worker, fails alone', async () => {
  const dir = mkdtempSync(join(tmpdir(), 'tfm-lane-'));
  writeFileSync(join(dir, 'worker.mjs'), WORKER);
  const lane = createThreadLane(pathToFileURL(join(dir, 'worker.mjs')), 3000);
  onTestFinished(() => lane.close().then(() => rmSync(dir, { recursive: true })));

  const outcomes = await Promise.all(
    ['spin', 'first', 'die', 'second'].map((name) =>
      lane.run({ group: '', name, input: null }).catch(({ message }) => message),
    ),
  );
  expect(outcomes).toEqual([
    'reading it took over 3 s',
    'first',
    expect.stringContaining('exited'),
    'second',
  ]);
});
