import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { type StackOptions, startStack } from './stack';

/** A stack that closes when the Vitest test that asks for it ends. */
export const ownStack = async (options?: StackOptions) => {
  const stack = await startStack(options);
  onTestFinished(stack.close);
  return stack;
};

/** An empty folder, removed likewise. */
export const ownFolder = () => {
  const dir = mkdtempSync(join(tmpdir(), 'tfm-folder-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
};
