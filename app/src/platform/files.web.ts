import { createStore, del, entries, get, set } from 'idb-keyval';

import type { Files } from './files.types';

const folder = createStore('typhoon-flood-monitor-cache', 'files');
const objectUrls = new Map<string, string>();

const read = async (name: string): Promise<Blob> => {
  const blob = await get<Blob>(name, folder);
  if (!blob) throw new Error(`${name} is not stored`);
  return blob;
};

const forgetUrl = (name: string): void => {
  const url = objectUrls.get(name);
  if (url) URL.revokeObjectURL(url);
  objectUrls.delete(name);
};

export const files: Files = {
  write: async (name, content) => {
    const type = name.endsWith('.png') ? 'image/png' : '';
    await set(name, new Blob([content as BlobPart], { type }), folder);
    forgetUrl(name);
  },
  readText: async (name) => (await read(name)).text(),
  readBytes: async (name) => new Uint8Array(await (await read(name)).arrayBuffer()),
  uriOf: async (name) => {
    const blob = await read(name);
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name)!;
  },
  remove: async (name) => {
    await del(name, folder);
    forgetUrl(name);
  },
  list: async () =>
    (await entries<string, Blob>(folder)).map(([name, { size }]) => ({ name, bytes: size })),
};
