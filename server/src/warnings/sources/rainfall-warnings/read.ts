import type { HazardLevel } from '@tfm/core/schemas/hazards';
import { squeeze } from '@tfm/core/text';
import { HOUR_MS } from '@tfm/core/time';

import { loadMarkup } from '../../../pagasa/markup';
import { nextIssueAfter, readDateTimeMs } from '../../../pagasa/printed-times';
import { type NamedPlace, readPlaceList } from './places';

export interface RainfallWarning {
  number: number | null;
  issuedMs: number;
  /** When the next one is promised. */
  untilMs: number;
  /** Empty for a final warning, which ends all of its office's. */
  levels: { level: HazardLevel; namesLandslides: boolean; places: NamedPlace[] }[];
}

const LEVELS: Record<string, HazardLevel> = { yellow: 'low', orange: 'moderate', red: 'high' };
const USUAL_LIFE_MS = 3 * HOUR_MS;
const LONGEST_LIFE_MS = 9 * HOUR_MS;
/** In characters. Naming every town in the country takes about 20,000. */
const LONGEST_SECTION = 50_000;
/** Each name is looked up among 1,642 towns. */
const MAX_PLACES = 300;
const MAX_TOWNS = 2000;

const TITLE = /Heavy Rainfall Warning ?(?:No|Nr|Number|#)[.: ]*(\d+)(.*)/i;
const LEVEL_WORDS = '(?: ?(?:rainfall|warning|level|alert)s?){1,3}';
const WITH_COLON = `(?:${LEVEL_WORDS} ?[:;\\-–—]| ?:)`;
/** Only at the start of a line, and not where the words go on as a sentence. */
const WITHOUT_COLON = `(?<=\\n[a-z]{3,6})${LEVEL_WORDS}\\b(?! (?:warning|level|is|are|was|has|in|over|for)s?\\b)`;
const LEVEL_HEADING = new RegExp(`\\b(red|orange|yellow)(?:${WITH_COLON}|${WITHOUT_COLON})`, 'gi');
const HAZARD_HEADING = /Associated ?Hazards?\b/i;
const NOT_A_WARNING =
  /\bno Heavy Rainfall Warning|(Rainfall|Thunderstorm) (Advisory|Watch|Information)/i;

/** What comes before the weather system and the time of issue. */
const headOf = (message: string): string => message.split(/Weather System|Issued/i, 1)[0];

const issueTimeOf = (message: string): number => {
  const issuedMs = readDateTimeMs(/\bIssued\b(.{0,60})/is.exec(message)?.[1] ?? '');
  if (issuedMs === null) throw new Error('a heavy rainfall warning has no readable issue time');
  return issuedMs;
};

const promisedTimeOf = (message: string, issuedMs: number): number => {
  const promise = /\bnext (?:warning|issu|update).{0,50}/i.exec(message)?.[0] ?? '';
  const nextMs = nextIssueAfter(issuedMs, promise) ?? Infinity;
  return nextMs - issuedMs <= LONGEST_LIFE_MS ? nextMs : issuedMs + USUAL_LIFE_MS;
};

const levelsOf = (message: string): RainfallWarning['levels'] => {
  const [head, ...parts] = message.split(LEVEL_HEADING);
  // Each level has one hazard line, so a spare one shows a level that would go missing.
  const unread = new Error('a heavy rainfall warning has a level that cannot be read');
  if (HAZARD_HEADING.test(head)) throw unread;
  const levels: RainfallWarning['levels'] = [];
  for (let i = 0; i < parts.length; i += 2) {
    const [before, hazard, spare] = parts[i + 1].trim().split(HAZARD_HEADING);
    if (spare !== undefined) throw unread;
    // Places in the paragraphs that follow have rain, but no warning.
    const [list] = before.split(hazard === undefined ? /\n\n|\bMeanwhile\b/i : /\bMeanwhile\b/i);
    if (/^(none|n\/a)\W*$/i.test(list)) continue;
    const places = readPlaceList(list);
    if (places.length === 0) throw new Error(`a ${parts[i].toLowerCase()} warning names no place`);
    const [sentence] = (hazard ?? '').replace(/^[:\s]+/, '').split(/\.\n|\n\n|\bMeanwhile\b/i);
    levels.push({
      level: LEVELS[parts[i].toLowerCase()],
      namesLandslides: /land[ -]?slide/i.test(sentence),
      places,
    });
  }
  const places = levels.flatMap((level) => level.places);
  if (places.length > MAX_PLACES || places.flatMap(({ towns }) => towns).length > MAX_TOWNS) {
    throw new Error('a heavy rainfall warning names too many places');
  }
  return levels;
};

const readWarning = (message: string): RainfallWarning & { isRevision: boolean } => {
  const head = headOf(message);
  const [, number, suffix = ''] = TITLE.exec(head) ?? [];
  const isFinal = /final/i.test(head);
  const issuedMs = issueTimeOf(message);
  const levels = isFinal ? [] : levelsOf(message);
  if (!isFinal && levels.length === 0 && !/\ball\b.{0,80}\bterminated/i.test(message)) {
    throw new Error('a heavy rainfall warning has no red, orange or yellow level');
  }
  return {
    number: number ? Number(number) : null,
    issuedMs,
    untilMs: promisedTimeOf(message, issuedMs),
    levels,
    isRevision: /^[ -]*\w/.test(suffix),
  };
};

const messagesOn = (page: string): string[] => {
  const $ = loadMarkup(page.replace(/\s+/g, ' '));
  const section = $('#rainfalls');
  if (section.length === 0) throw new Error('the page has no #rainfalls section');
  if (section.text().length > LONGEST_SECTION)
    throw new Error('the #rainfalls section is too long');
  section.find('br').replaceWith('\n');
  section.find('p').after('\n');
  const messages = section.children('div').toArray();
  return (messages.length > 0 ? messages : section.toArray()).map((message) =>
    $(message).text().split('\n').map(squeeze).join('\n'),
  );
};

/** A regional office's newest warning; null only where its page says that it has none. */
export const readWarningsPage = (bytes: Buffer): RainfallWarning | null => {
  const messages = messagesOn(bytes.toString());
  const isWarning = (message: string): boolean =>
    /^\W*(final\W*)?Heavy Rainfall Warning/i.test(message) || message.search(LEVEL_HEADING) >= 0;
  const [newest] = messages
    .filter(isWarning)
    .map(readWarning)
    .sort(
      (a, b) =>
        b.issuedMs - a.issuedMs ||
        (b.number ?? 0) - (a.number ?? 0) ||
        Number(b.isRevision) - Number(a.isRevision),
    );
  if (newest) {
    const { isRevision, ...warning } = newest;
    return warning;
  }
  // An advisory does not speak for a message beside it that is not understood.
  const rest = messages.filter((message) => !NOT_A_WARNING.test(message));
  if (
    rest.length < messages.length &&
    !rest.some((message) => /warning|hazard|issued/i.test(message))
  ) {
    return null;
  }
  throw new Error('the page has no warning, and does not say that there is none');
};
