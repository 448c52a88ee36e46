import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { openServer } from '../server';
import { type Environment, readSettings } from '../settings';
import { toldToStop } from './told-to-stop';

/** Beside the bundled executable, or in the checkout's build. */
const findWebDir = (): string | undefined =>
  ['./web', '../../../dist/web']
    .map((path) => fileURLToPath(new URL(path, import.meta.url)))
    .find((dir) => existsSync(dir));

/** Serves until the process is told to stop. */
export const serve = async (env: Environment): Promise<void> => {
  const told = toldToStop();
  const webDir = findWebDir();
  const server = await openServer(readSettings(env), { webDir });
  server.start();
  console.error(
    webDir ? `Open ${server.url}` : `API at ${server.url}. For the browser app: npm run build`,
  );
  await told;
  server.services.log.info('stopping');
  await server.close();
};
