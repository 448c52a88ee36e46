import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const findProgram = (...names: string[]): string | undefined =>
  [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin']
    .flatMap((dir) => names.map((name) => join(dir, name)))
    .find((path) => existsSync(path));
