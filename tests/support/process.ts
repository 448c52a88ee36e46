import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';

/** The built executable. */
const CLI = resolve('dist/cli.mjs');

type Env = Record<string, string>;

// The mirror is a closed loopback port unless a test gives another, so no run can go live.
const launch = (args: string[], env: Env, program: string) =>
  spawn(process.execPath, [program, ...args], {
    env: { ...process.env, PORT: '0', FEED_MIRROR: 'http://127.0.0.1:2', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

export const runCli = async (args: string[], env: Env = {}) => {
  const child = launch(args, env, CLI);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, stdout, stderr };
};

/** Starts `serve` or `demo` in a process of its own, and waits until it listens. */
export const startCli = async (args: string[], env: Env = {}, program = CLI) => {
  const child = launch(args, env, program);
  const kill = () => child.kill();
  process.on('exit', kill);
  const exited = once(child, 'close').finally(() => process.off('exit', kill));
  let output = '';
  const url = await new Promise<string>((listening, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const address = /^Open (\S+)\n/m.exec(output)?.[1];
        if (address) listening(address);
      });
    }
    void exited.then(() => failed(new Error(output)));
  });
  return {
    url,
    pid: child.pid!,
    output: () => output,
    /** Resolves to the exit code. */
    stop: async (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0] as number | null;
    },
  };
};
