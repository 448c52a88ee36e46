import type { HazardLevel } from '@tfm/core/schemas/hazards';
import { squeeze } from '@tfm/core/text';
import { DAY_MS, HOUR_MS, parsePhTime, phDate } from '@tfm/core/time';
import { load } from 'cheerio/slim';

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

const TITLE = /Heavy Rainfall Warning ?(?:No|Number|#)[.: ]*(\d+)(.*)/i;
const LEVEL_HEADING = /\b(red|orange|yellow)(?: rainfall| warning| level)+ ?[:\-–]/gi;
const HAZARD_LINE = /Associated Hazards?\b[:\s]*(.*)/i;
const NOT_A_WARNING =
  /\bno Heavy Rainfall Warning|(Rainfall|Thunderstorm) (Advisory|Watch|Information)/i;
const CLOCK = String.raw`(\d{1,2}):(\d\d) ?([AP]M|NN|MN|noon|midnight)`;

const clockText = ([, hour, minute, half]: string[]): string =>
  `${Number(hour)}:${minute} ${/^[pn]/i.test(half) ? 'PM' : 'AM'}`;

const issueTimeOf = (message: string): number => {
  const line = /Issued (?:at|on)\b(.*)/i.exec(message)?.[1].replace(/[.,]/g, '') ?? '';
  const clock = new RegExp(CLOCK, 'i').exec(line);
  const date = /(?<!:)\b(\d{1,2} [a-z]+|[a-z]+ \d{1,2}) \d{4}/i.exec(line)?.[0].replace(/\b0/, '');
  const formats = ['D MMMM', 'D MMM', 'MMMM D', 'MMM D'].map((day) => `h:mm A ${day} YYYY`);
  const issuedMs = clock && parsePhTime(`${clockText(clock)} ${date}`, formats);
  if (!issuedMs) throw new Error('a heavy rainfall warning has no readable issue time');
  return issuedMs;
};

/** The next time that the clock shows the promised hour, so a wrong "Today" does no harm. */
const promisedTimeOf = (message: string, issuedMs: number): number => {
  const clock = new RegExp(`\\bnext (?:warning|issu|update).{0,40}?\\b${CLOCK}`, 'i').exec(message);
  const sameDayMs =
    clock && parsePhTime(`${phDate(issuedMs)} ${clockText(clock)}`, ['YYYY-MM-DD h:mm A']);
  const waitMs = sameDayMs ? (sameDayMs - issuedMs + DAY_MS) % DAY_MS : 0;
  return issuedMs + (waitMs > 0 && waitMs <= LONGEST_LIFE_MS ? waitMs : USUAL_LIFE_MS);
};

const levelsOf = (message: string): RainfallWarning['levels'] => {
  const [, ...parts] = message.split(LEVEL_HEADING);
  const levels: RainfallWarning['levels'] = [];
  for (let i = 0; i < parts.length; i += 2) {
    // Places in the paragraphs that follow have rain, but no warning.
    const [list] = parts[i + 1].trim().split(/Associated Hazard|\n\n|\bMeanwhile\b/i);
    if (/^(none|n\/a)\W*$/i.test(list)) continue;
    const places = readPlaceList(list);
    if (places.length === 0) throw new Error(`a ${parts[i].toLowerCase()} warning names no place`);
    levels.push({
      level: LEVELS[parts[i].toLowerCase()],
      namesLandslides: /land ?slide/i.test(HAZARD_LINE.exec(parts[i + 1])?.[1] ?? ''),
      places,
    });
  }
  return levels;
};

const readWarning = (message: string): RainfallWarning & { isRevision: boolean } => {
  const [, number, suffix = ''] = TITLE.exec(message) ?? [];
  const isFinal = /final/i.test(suffix);
  const levels = isFinal ? [] : levelsOf(message);
  if (!isFinal && levels.length === 0 && !/\ball\b.{0,80}\bterminated/i.test(message)) {
    throw new Error('a heavy rainfall warning has no red, orange or yellow level');
  }
  const issuedMs = issueTimeOf(message);
  return {
    number: number ? Number(number) : null,
    issuedMs,
    untilMs: promisedTimeOf(message, issuedMs),
    levels,
    isRevision: /^[ -]*\w/.test(suffix),
  };
};

const messagesOn = (page: string): string[] => {
  const $ = load(page.replace(/\s+/g, ' '));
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
    /^\W*Heavy Rainfall Warning/i.test(message) || message.search(LEVEL_HEADING) >= 0;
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
  if (messages.some((message) => NOT_A_WARNING.test(message))) return null;
  throw new Error('the page has no warning, and does not say that there is none');
};
