import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { openDatabase } from './database';

const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const SECOND = 'ALTER TABLE notes ADD COLUMN rank INTEGER DEFAULT 1;';

let dir: string;
beforeEach(() => {
  dir = mkdtempSync(join(tmpdir(), 'tfm-db-'));
  openDatabase(join(dir, 'db'), [FIRST]).close();
});
afterEach(() => rmSync(dir, { recursive: true }));

const notes = (migrations: string[]) =>
  openDatabase(join(dir, 'db'), migrations).prepare('SELECT * FROM notes').all();

test('only new migrations are applied, and the rows stay', () => {
  expect(notes([FIRST, SECOND])).toEqual([{ text: 'kept', rank: 1 }]);
});

test('a migration that fails changes nothing', () => {
  expect(() => notes([FIRST, 'DELETE FROM notes; NOT SQL;'])).toThrow('syntax error');
  expect(notes([FIRST])).toEqual([{ text: 'kept' }]);
});

test("a newer release's database is refused", () => {
  expect(() => notes([])).toThrow('written by a newer release');
});
