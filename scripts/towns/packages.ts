import { readFileSync } from 'node:fs';

/** Reads an installed package's data file by path, since these packages do not export them. */
export const packageFile = (path: string): string =>
  readFileSync(new URL(`../../node_modules/${path}`, import.meta.url), 'utf8');
