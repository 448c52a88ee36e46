import { build } from 'esbuild';

import manifest from '../package.json' with { type: 'json' };

const PROGRAMS = {
  cli: 'server/src/cli/main.ts',
  worker: 'server/src/worker.ts',
  'stand-in': 'stand-in/src/main.ts',
};

/** Bundles the executable, its worker and the stand-in into a folder, as `NAME.mjs`. */
export const bundlePrograms = (outdir: string): Promise<unknown> =>
  build({
    entryPoints: PROGRAMS,
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
