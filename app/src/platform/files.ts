import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Files } from './files.types';

// Not the system's cache folder: a full phone empties that, perhaps just as the signal goes.
const DIR = `${DocumentDirectoryPath}/cache`;
const PARTIAL = '.partial';

const pathOf = (name: string): string => `${DIR}/${name}`;

const remove = async (name: string): Promise<void> => {
  if (await exists(pathOf(name))) await unlink(pathOf(name));
};

let opened: Promise<void> | undefined;

/** Makes the folder, and drops what an earlier run left half written. */
const open = (): Promise<void> =>
  (opened ??= (async () => {
    await mkdir(DIR, { NSURLIsExcludedFromBackupKey: true });
    const halfWritten = (await readDir(DIR)).filter(({ name }) => name.endsWith(PARTIAL));
    await Promise.all(halfWritten.map(({ name }) => remove(name)));
  })().catch((error: unknown) => {
    opened = undefined;
    throw error;
  }));

let writes = 0;

export const files: Files = {
  write: async (name, content) => {
    await open();
    const partial = `${name}.${(writes += 1)}${PARTIAL}`;
    try {
      if (typeof content === 'string') await writeFile(pathOf(partial), content, 'utf8');
      else await writeFile(pathOf(partial), fromByteArray(content), 'base64');
      // iOS will not move a file onto another.
      await remove(name);
      await moveFile(pathOf(partial), pathOf(name));
    } catch (error) {
      await remove(partial);
      throw error;
    }
  },
  readText: (name) => readFile(pathOf(name), 'utf8'),
  readBytes: async (name) => toByteArray(await readFile(pathOf(name), 'base64')),
  uriOf: async (name) => `file://${pathOf(name)}`,
  remove,
  list: async () => {
    await open();
    return (await readDir(DIR))
      .filter(({ name }) => !name.endsWith(PARTIAL))
      .map(({ name, size }) => ({ name, bytes: Number(size) }));
  },
};
