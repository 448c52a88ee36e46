import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

/** A text file, by its path from `app/`. */
export const read = (path: string) => readFileSync(join(APP, path), 'utf8');

export const APP_JSON: { name: string; displayName: string } = JSON.parse(read('app.json'));
export const APP_ID = 'org.typhoonfloodmonitor.app';
export const VERSION: string = JSON.parse(read('package.json')).version;
export const LINK_SCHEME = /prefixes: \['(\w+):\/\/'\]/.exec(read('src/navigators/linking.ts'))![1];

export const run = async (program: string, args: string[]) =>
  (await promisify(execFile)(program, args, { cwd: APP, maxBuffer: 2 ** 28 })).stdout;

export const reactNative = (...args: string[]) =>
  run(process.execPath, [join(ROOT, 'node_modules/react-native/cli.js'), ...args]);

interface Linking {
  project: { android: { packageName: string }; ios: { sourceDir: string } };
  dependencies: Record<
    string,
    {
      root: string;
      platforms: { android: { sourceDir: string } | null; ios: { podspecPath: string } | null };
    }
  >;
}

/** What Gradle and CocoaPods are told to link. */
export const readLinking = async (): Promise<Linking> => JSON.parse(await reactNative('config'));
