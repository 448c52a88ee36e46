import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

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
