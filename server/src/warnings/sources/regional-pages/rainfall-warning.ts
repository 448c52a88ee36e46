import { squeeze } from '@tfm/core/text';

import { type Heading, headingOf, promisedTimeOf } from './heading';

export const COLOURS = ['red', 'orange', 'yellow'] as const;
export type Colour = (typeof COLOURS)[number];

export interface RainfallWarning extends Heading {
  kind: 'rainfall-warning';
  /** When the next one is promised. */
  untilMs: number;
  /** Highest first. Empty for a final warning, which ends all of its office's. */
  levels: { colour: Colour; namesLandslides: boolean; places: string; text: string }[];
}

const LEVEL_WORDS = '(?: ?(?:rainfall|warning|level|alert)s?){1,3}';
const WITH_COLON = `(?:${LEVEL_WORDS} ?[:;\\-–—]| ?:)`;
/** Only at the start of a line, and not where the words go on as a sentence. */
const WITHOUT_COLON = `(?<=\\n[a-z]{3,6})${LEVEL_WORDS}\\b(?! (?:warning|level|is|are|was|has|in|over|for)s?\\b)`;
const LEVEL_HEADING = new RegExp(
  `\\b((?:red|orange|yellow)(?:${WITH_COLON}|${WITHOUT_COLON}))`,
  'gi',
);
const HAZARD_HEADING = /Associated ?Hazards?\b/i;

export const isRainfallWarning = (message: string): boolean =>
  /^\W*(final\W*)?Heavy Rainfall Warning/i.test(message) || message.search(LEVEL_HEADING) >= 0;

const levelsOf = (message: string): RainfallWarning['levels'] => {
  const [head, ...parts] = message.split(LEVEL_HEADING);
  // Each level has one hazard line, so a spare one shows a level that would go missing.
  const unread = new Error('a heavy rainfall warning has a level that cannot be read');
  if (HAZARD_HEADING.test(head)) throw unread;
  const levels: RainfallWarning['levels'] = [];
  for (let i = 0; i < parts.length; i += 2) {
    const [heading, body] = [parts[i], parts[i + 1].trim()];
    const colour = COLOURS.find((one) => heading.toLowerCase().startsWith(one))!;
    const [before, hazard, spare] = body.split(HAZARD_HEADING);
    if (spare !== undefined) throw unread;
    // Places in the paragraphs that follow have rain, but no warning.
    const [places] = before.split(hazard === undefined ? /\n\n|\bMeanwhile\b/i : /\bMeanwhile\b/i);
    if (/^(none|n\/a)\W*$/i.test(places)) continue;
    if (!/\p{L}/u.test(places)) throw new Error(`a ${colour} warning names no place`);
    const [sentence] = (hazard ?? '').split(/(?<=\.)\n|(?<![:\s])\n\n|\bMeanwhile\b/i, 1);
    const hazardLine = hazard === undefined ? [] : HAZARD_HEADING.exec(body)![0] + sentence;
    levels.push({
      colour,
      namesLandslides: /land[ -]?slide/i.test(sentence),
      places: places.trim(),
      text: [`${heading} ${places}`].concat(hazardLine).map(squeeze).join('\n'),
    });
  }
  return levels.sort((a, b) => COLOURS.indexOf(a.colour) - COLOURS.indexOf(b.colour));
};

export const readRainfallWarning = (message: string): RainfallWarning => {
  const heading = headingOf(message, 'a heavy rainfall warning');
  const levels = heading.isFinal ? [] : levelsOf(message);
  if (!heading.isFinal && levels.length === 0 && !/\ball\b.{0,80}\bterminated/i.test(message)) {
    throw new Error('a heavy rainfall warning has no red, orange or yellow level');
  }
  return {
    kind: 'rainfall-warning',
    ...heading,
    untilMs: promisedTimeOf(message, heading.issuedMs),
    levels,
  };
};
