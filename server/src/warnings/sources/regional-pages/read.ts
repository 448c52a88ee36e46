import { squeeze } from '@tfm/core/text';
import type { CheerioAPI } from 'cheerio';

import { causeOf } from '../../../cause';
import { loadMarkup } from '../../../pagasa/markup';
import { isRainAdvisory, type RainAdvisory, readRainAdvisory } from './rain-advisory';
import { isRainfallWarning, type RainfallWarning, readRainfallWarning } from './rainfall-warning';

export interface RegionalPage {
  warnings: RainfallWarning[];
  advisories: RainAdvisory[];
  /** Why `advisories` may be incomplete. That does not cost the page its warnings. */
  problem?: string;
}

/** In characters. Naming every town in the country takes about 20,000. */
const LONGEST_PANE = 50_000;
/** Each name is looked up among 1,642 towns, on the thread that answers requests. */
const MAX_NAMES = 3000;

const SAYS_NO_WARNING =
  /\bno Heavy Rainfall Warning|(Rainfall|Thunderstorm) (Advisory|Watch|Information)/i;
const ONLY_INFORMS = /^\W*Thunderstorm ?(Watch|Information)/i;

const messagesIn = ($: CheerioAPI, id: string): string[] => {
  const pane = $(id);
  const text = pane.text();
  if (text.length > LONGEST_PANE) throw new Error(`the ${id} section is too long`);
  if (text.split(/[,;#]/).length > MAX_NAMES)
    throw new Error(`the ${id} section names too many places`);
  pane.find('br').replaceWith('\n');
  pane.find('p').after('\n');
  const messages = pane.children('div').toArray();
  return (messages.length > 0 ? messages : pane.toArray()).map((message) =>
    $(message).text().split('\n').map(squeeze).join('\n'),
  );
};

const loadPage = (bytes: Uint8Array): CheerioAPI =>
  loadMarkup(new TextDecoder().decode(bytes).replace(/\s+/g, ' '));

const advisoriesIn = ($: CheerioAPI): Omit<RegionalPage, 'warnings'> => {
  const advisories: RainAdvisory[] = [];
  let problem: string | undefined;
  const attempt = (read: () => void): void => {
    try {
      read();
    } catch (error) {
      problem ??= causeOf(error);
    }
  };
  const take = (message: string): void => {
    if (isRainAdvisory(message)) {
      const advisory = readRainAdvisory(message);
      advisories.push(advisory);
      if (!advisory.isWhole) throw new Error('a rain advisory has a sentence that cannot be read');
    } else if (/\bIssued\W{0,3}(at|on|\d)/i.test(message)) {
      if (ONLY_INFORMS.test(message) || isRainfallWarning(message)) return;
      throw new Error('the page has a message of a kind that is not known');
    }
  };
  for (const id of ['#rainfalls', '#thunderstorms']) {
    attempt(() => messagesIn($, id).forEach((message) => attempt(() => take(message))));
  }
  return { advisories, problem };
};

/** Empty only where the page says that it has none. */
const warningsIn = ($: CheerioAPI): RainfallWarning[] => {
  if ($('#rainfalls').length === 0) throw new Error('the page has no #rainfalls section');
  const messages = messagesIn($, '#rainfalls');
  const warnings = messages.filter(isRainfallWarning).map(readRainfallWarning);
  // An advisory does not speak for a message beside it that is not understood.
  const rest = messages.filter((message) => !SAYS_NO_WARNING.test(message));
  const saysNone =
    rest.length < messages.length && !rest.some((one) => /warning|hazard|issued/i.test(one));
  if (warnings.length > 0 || saysNone) return warnings;
  throw new Error('the page has no warning, and does not say that there is none');
};

/** A regional office's page, with every message of its two panes. */
export const readRegionalPage = (bytes: Uint8Array): RegionalPage => {
  const $ = loadPage(bytes);
  return { warnings: warningsIn($), ...advisoriesIn($) };
};

/** The advisories of a saved page, which may have only one of the panes. */
export const readRainAdvisories = (bytes: Uint8Array): RainAdvisory[] => {
  const $ = loadPage(bytes);
  if ($('#rainfalls, #thunderstorms').length === 0) {
    throw new Error('the page has no #rainfalls or #thunderstorms section');
  }
  const { advisories, problem } = advisoriesIn($);
  if (problem) throw new Error(problem);
  return advisories;
};
