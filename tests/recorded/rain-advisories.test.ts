import type { Warning } from '@tfm/core/schemas/warnings';
import { TOWNS } from '@tfm/server/places/towns';
import { warningReaders } from '@tfm/server/warnings/index';
import { readRegionalPage } from '@tfm/server/warnings/sources/regional-pages/read';
import { NO_WARNING, warningsPage } from '@tfm/stand-in/agencies/hazards/warnings-page';
import { recordedFile } from '@tfm/stand-in/recorded';
import { expect, test } from 'vitest';

const samples = (): { html: string; warnings: Warning[] }[] =>
  recordedFile('hazards/advisories-2026-08.jsonl')
    .toString()
    .trim()
    .split('\n')
    .map((line) => {
      const { html } = JSON.parse(line);
      const page = Buffer.from(warningsPage([NO_WARNING, html]));
      expect(readRegionalPage(page).problem, html).toBeUndefined();
      return { html, warnings: warningReaders['rain-advisories'](page, {}) as Warning[] };
    });

// The count shares no code with the reader or the matcher: it splits the text at its punctuation.
const letters = (name: string) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/^city ?of|city$|[^a-z]/g, '');
const isIn = (province: string) => (town: { province: string }) =>
  letters(town.province) === letters(province.replace(/^North(?=Cotabato)/, ''));

const listsIn = (html: string) =>
  html.split(/<br\s*\/?>/).flatMap((line) => {
    const [, lead, list] =
      /(expected over|experienced in|affecting) (.*?)(?: within| which| and may|\.\s*$)/.exec(
        line,
      ) ?? [];
    if (!list) return [];
    const entries = [...list.replaceAll(' and ', ', ').matchAll(/([^,()]+)(?:\(([^)]*)\))?/g)];
    const places = entries
      .map(([, name, towns]) => ({ name: name.replace('#', '').trim(), towns: towns?.split(',') }))
      .filter(({ name }) => name);
    return { phase: lead.startsWith('expected') ? 'expected' : 'occurring', places };
  });

test('all 171 are read, and each has the towns that a plain count finds in its text', () => {
  const totals = { messages: 0, warning: 0, lists: 0, named: 0, byName: 0, wholeProvinces: 0 };
  const neither = new Set<string>();
  for (const { html, warnings } of samples()) {
    const lists = listsIn(html);
    expect(
      warnings.map(({ phase }) => phase),
      html,
    ).toEqual(lists.map(({ phase }) => phase));
    totals.messages += 1;
    totals.warning += Number(lists.length > 0);
    totals.lists += lists.length;

    lists.forEach(({ places }, index) => {
      const { townIds, unmatched } = warnings[index];
      const read = TOWNS.filter(({ id }) => townIds.includes(id));
      expect.soft(unmatched, html).toEqual([]);
      for (const { name, towns } of places) {
        const [all, found] = [TOWNS.filter(isIn(name)), read.filter(isIn(name))];
        if (all.length === 0) neither.add(name);
        else if (towns) {
          const names = new Set(towns.map((town) => letters(town.trim())));
          const spelt = all.filter((town) => names.has(letters(town.name)));
          expect.soft(found, `${name} in ${html}`).toEqual(expect.arrayContaining(spelt));
          expect.soft(found.length, `${name}(${towns})`).toBeGreaterThanOrEqual(names.size);
          totals.named += names.size;
          totals.byName += spelt.length;
        } else {
          expect.soft(found.length, `${name} in ${html}`).toBe(all.length);
          totals.wholeProvinces += 1;
        }
      }
      const cities = places
        .filter(({ name }) => name.endsWith('City'))
        .map(({ name }) => letters(name));
      expect.soft(read.map(({ name }) => letters(name))).toEqual(expect.arrayContaining(cities));
    });
  }
  expect([...neither].sort()).toEqual(['DavaoCity', 'ZamboangaCity']);
  // The 31 others are 27 watches and notes, and 4 finals. 29 towns are spelt unlike our list.
  expect(totals).toEqual({
    messages: 171,
    warning: 140,
    lists: 267,
    named: 6493,
    byName: 6464,
    wholeProvinces: 143,
  });
});
