import type { Category } from '@tfm/core/cyclones/category';

import type { Bulletin, BulletinKind } from './bulletin';

/** Longer names come first, since they contain the shorter ones. */
const PRINTED_CATEGORIES: [RegExp, Category][] = [
  [/LOW[\s-]*PRESSURE(\s*AREA)?|REMNANTS?(\s*LOW)?|\bLPA\b/, 'LPA'],
  [/(EXTRA|POST)[\s-]*TROPICAL(\s*(CYCLONE|LOW|STORM))?/, 'XT'],
  [/SUPER\s*TYPHOON|\bSTY\b/, 'STY'],
  [/SEVERE\s*TROPICAL\s*STORM|\bSTS\b/, 'STS'],
  [/TROPICAL\s*STORM|\bTS\b/, 'TS'],
  [/TROPICAL\s*DEPRESSION|\bTD\b/, 'TD'],
  [/TYPHOON|\bTY\b/, 'TY'],
];

const NOT_NAMES = new Set(
  'FOR OF OR AND THE AS KNOWN NAME NAMED INTERNATIONAL LOCAL LOCALLY TROPICAL CYCLONE UNNAMED OUTSIDE INSIDE PAR'.split(
    ' ',
  ),
);

const namesIn = (text: string): string[] =>
  (text.match(/\p{L}{2,}(-\p{L}+)*|\p{L}-\p{L}+/gu) ?? []).filter((word) => !NOT_NAMES.has(word));

/**
 * Reads `Typhoon UWAN (FUNG-WONG)` in any case, quotes or brackets. The local name comes first,
 * unless it follows "formerly". A lone name is local in a bulletin and international in an advisory.
 */
export const readNameLine = (
  line: string,
  kind: BulletinKind,
): Pick<Bulletin, 'localName' | 'intlName'> & { category: Category | null } => {
  const printed = line.toUpperCase().replace(/\s*[-‐‑–]\s*/g, '-');
  const [present, former = ''] = printed.split(/\bFORMER(?:LY)?\b|\bEX-/);
  const category = PRINTED_CATEGORIES.find(([pattern]) => pattern.test(present))?.[1] ?? null;
  const withoutCategory = (text: string): string =>
    PRINTED_CATEGORIES.reduce((rest, [pattern]) => rest.replace(pattern, ' '), text);

  const names = [former, present].flatMap((part) => namesIn(withoutCategory(part)));
  const [first = null, second = null] = new Set(names);
  return second === null && kind === 'advisory'
    ? { category, localName: null, intlName: first }
    : { category, localName: first, intlName: second };
};

/** `NO. 01F`, `#8-A` and `NR. 28-FINAL` are `1F`, `8A` and `28F`. */
export const readNumber = (text: string): string | null => {
  const [, digits, suffix = ''] =
    /(\d{1,3})(?:\s*[-–(]?\s*(FINAL|[A-F]{1,2})(?![A-Z]))?/.exec(text.toUpperCase()) ?? [];
  return digits === undefined ? null : `${Number(digits)}${suffix.replace('FINAL', 'F')}`;
};
