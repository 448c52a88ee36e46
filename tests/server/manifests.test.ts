import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import semver from 'semver';
import ts from 'typescript';
import { expect, test } from 'vitest';

const manifestOf = (folder: string) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

const importedBy = (workspace: string) =>
  readdirSync(join(workspace, 'src'), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(join(workspace, 'src', file), 'utf8'))
    .flatMap((text) => ts.preProcessFile(text).importedFiles)
    .flatMap(({ fileName }) => /^(?!node:|virtual:)(@[\w.-]+\/)?\w[^/]*/.exec(fileName)?.[0] ?? []);

const root = manifestOf('.');

test.each<string>(root.workspaces)('the manifest of %s lists what it imports', (workspace) => {
  const { dependencies, devDependencies } = manifestOf(workspace);
  const listed = { ...dependencies, ...devDependencies };
  const unlisted = importedBy(workspace).filter(
    (name) => !(name in listed || `@types/${name}` in listed),
  );
  expect([...new Set(unlisted)]).toEqual([]);
});

test('the package installs the versions that the server and the stand-in were built with', () => {
  const used = { ...manifestOf('server').dependencies, ...manifestOf('stand-in').dependencies };
  expect(used).toMatchObject(root.dependencies);
});

test('every package that the server runs on accepts the oldest Node that we do', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const oldest = semver.minVersion(root.engines.node)!;
  const needed = new Set<string>();
  const add = (from: string, name: string): void => {
    const path = `${from && `${from}/`}node_modules/${name}`;
    if (!packages[path])
      return add(from.replace(/\/?node_modules\/(?!.*node_modules).*/, ''), name);
    if (needed.has(path)) return;
    needed.add(path);
    Object.keys(packages[path].dependencies ?? {}).forEach((next) => add(path, next));
  };
  Object.keys(root.dependencies).forEach((name) => add('', name));
  expect(needed.size).toBeGreaterThan(100);
  expect(
    [...needed].filter((path) => !semver.satisfies(oldest, packages[path].engines?.node ?? '*')),
  ).toEqual([]);
});
