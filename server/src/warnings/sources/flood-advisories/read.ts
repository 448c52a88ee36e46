import { isoTime } from '@tfm/core/schemas/common';
import { squeeze } from '@tfm/core/text';
import { SEVERITIES, type Severity } from '@tfm/core/warnings/severity';

import { loadMarkup } from '../../../pagasa/markup';

export interface IndexEntry {
  id: string;
  /** Only the path: some links use a bare address, which the certificate does not cover. */
  path: string;
  updatedMs: number;
}

export interface AdvisoryIndex {
  updatedMs: number;
  entries: IndexEntry[];
}

/** A ring of `[lon, lat]` points. */
export type Ring = [number, number][];

export interface FloodAdvisory {
  id: string;
  sentMs: number;
  expiresMs: number;
  region: string | null;
  /** False for a test or an exercise, which neither warns nor ends a warning. */
  isActual: boolean;
  /** Null for a cancellation or an all-clear, which still carry areas and a severity. */
  severity: Severity | null;
  text: string;
  namesLandslides: boolean;
  /** The advisories that this one replaces. */
  references: string[];
  areas: { name: string; code: string; rings: Ring[] }[];
  /** The provinces in the text, some of which may have no area. */
  namesInText: string[];
}

/** An advisory is for one region, and the country has 82 provinces. */
const MAX_AREAS = 400;

const timeOf = (text: string, what: string): number => {
  if (!isoTime.safeParse(text).success) throw new Error(`${what} is missing or is not a time`);
  return Date.parse(text);
};

/** The Atom index, with only its flood advisories. */
export const readAdvisoryIndex = (bytes: Uint8Array): AdvisoryIndex => {
  const xml = new TextDecoder().decode(bytes);
  const $ = loadMarkup(xml, { xml: true });
  if (!/<\/feed>\s*$/.test(xml)) throw new Error('not a whole Atom feed');
  const entries = $('feed > entry')
    .toArray()
    .flatMap((entry): IndexEntry[] => {
      const text = (name: string): string => squeeze($(entry).children(name).text());
      const link = $(entry).children('link[href*="/output/gfa/"]').attr('href');
      // Skipping an advisory that is filed in some new way would read as none in force.
      if (!link && /\bGFA\b|flood advisory/i.test(text('title'))) {
        throw new Error('the index lists a flood advisory with no link that is understood');
      }
      if (!link) return [];
      return [
        {
          id: text('id').replace('urn:uuid:', ''),
          path: link.slice(link.indexOf('/output/gfa/')).trim(),
          updatedMs: timeOf(text('updated'), "an entry's updated"),
        },
      ];
    });
  return { updatedMs: timeOf(squeeze($('feed > updated').text()), "the feed's updated"), entries };
};

/** A damaged outline costs the drawing, not the warning. */
const ringsOf = (polygon: string): Ring[] => {
  const ring = squeeze(polygon)
    .split(' ')
    .map((pair): Ring[number] => {
      const [lat, lon] = pair.split(',').map(parseFloat);
      return [lon, lat];
    });
  const isSound = ring.every(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90);
  return isSound && ring.length >= 4 ? [ring] : [];
};

/** Its lines, less the Markdown of their bullets and bold type. */
const plainText = (markdown: string): string =>
  markdown
    .split('\n')
    .map((line) => squeeze(line.replaceAll('**', '')).replace(/^\+ ?/, ''))
    .filter(Boolean)
    .join('\n');

/** One General Flood Advisory, in CAP 1.2. */
export const readFloodAdvisory = (bytes: Uint8Array): FloodAdvisory => {
  const xml = new TextDecoder().decode(bytes);
  const $ = loadMarkup(xml, { xml: true });
  const head = (name: string): string => squeeze($(`alert > ${name}`).text());
  const info = $('alert > info').first();
  const field = (name: string): string => squeeze(info.children(name).text());
  if (!head('identifier') || !/<\/alert>\s*$/.test(xml)) throw new Error('not a whole CAP alert');
  if (!/flood/i.test(field('event'))) throw new Error('the alert is not a flood advisory');
  if (!/^(Actual|Exercise|System|Test|Draft)$/.test(head('status'))) {
    throw new Error('the advisory has no known status');
  }

  const ends =
    head('msgType') === 'Cancel' ||
    field('responseType').includes('AllClear') ||
    /\(Final\)/i.test(field('event'));
  const severity = ends ? null : SEVERITIES.find((one) => one === field('severity').toLowerCase());
  if (severity === undefined) throw new Error('the advisory has no known severity');

  const areas = info
    .children('area')
    .toArray()
    .map((area) => ({
      name: squeeze($(area).children('areaDesc').text()),
      code: squeeze($(area).find('geocode > value').first().text()),
      rings: $(area)
        .children('polygon')
        .toArray()
        .flatMap((polygon) => ringsOf($(polygon).text())),
    }));
  const namesInText = [...field('description').matchAll(/\+ ?\*\*([^*]{1,80})\*\*/g)].map(
    ([, name]) => name.trim(),
  );
  if (areas.length + namesInText.length > MAX_AREAS)
    throw new Error('the advisory names too many areas');
  if (severity && areas.length + namesInText.length === 0)
    throw new Error('the advisory names no area');

  // Found as a sibling, since a cancellation leaves out the `parameter` round the pair.
  const region = info.find('valueName:contains("Region") + value').first().text();
  return {
    id: head('identifier'),
    sentMs: timeOf(head('sent'), "the advisory's sent"),
    expiresMs: timeOf(field('expires'), "the advisory's expires"),
    region: squeeze(region) || null,
    isActual: head('status') === 'Actual',
    severity,
    text: plainText(`${info.children('description').text()}\n${field('instruction')}`),
    namesLandslides: /land ?slide/i.test(`${field('instruction')} ${field('description')}`),
    references: head('references')
      .split(' ')
      .flatMap((reference) => reference.split(',')[1] ?? []),
    areas,
    namesInText,
  };
};
