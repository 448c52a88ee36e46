import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

/** It stops only once its input has ended, so that a test can signal it in the middle of a stop. */
const PROGRAM = `
  import { toldToStop } from '${new URL('./told-to-stop.ts', import.meta.url)}';
  const alive = setTimeout(() => {}, 60_000);
  const told = toldToStop();
  console.error('ready');
  await told;
  console.error('stopping');
  for await (const _ of process.stdin);
  console.log('stopped');
  clearTimeout(alive);
`;
const ARGS = ['--import', 'tsx', '--input-type=module', '--eval', PROGRAM];

test.each(['SIGINT', 'SIGTERM', 'SIGHUP'] as const)(
  '%s twice is one clean stop',
  async (signal) => {
    const child = spawn(process.execPath, ARGS);
    await once(child.stderr, 'data');
    child.kill(signal);
    await once(child.stderr, 'data');
    child.kill(signal);
    child.stdin.end();
    expect(await text(child.stdout)).toBe('stopped\n');
  },
);

test("it stops when npm's shell dies without passing the signal on", async () => {
  const shell = spawn('sh', ['-c', '"$@"; :', 'sh', process.execPath, ...ARGS], {
    env: { ...process.env, npm_lifecycle_event: 'start' },
  });
  await once(shell.stderr, 'data');
  const output = text(shell.stdout);
  shell.kill('SIGKILL');
  shell.stdin.end();
  expect(await output).toBe('stopped\n');
});
