import { isInsidePar } from '@tfm/core/geo/par';
import { distanceKm, type Position } from '@tfm/core/geo/position';
import { DAY_MS, HOUR_MS, phTime } from '@tfm/core/time';

import type { Bulletin, BulletinKind } from './bulletin';

/** The page and the PDF of one issue; at least one is present. */
export interface Issue {
  page?: Bulletin;
  pdf?: Bulletin;
}
export type Origin = keyof Issue;

/** All that has been read about one storm. */
export interface CycloneRecord {
  id: string;
  /** Oldest first. */
  issues: Issue[];
  /** When each of the agency's pages was first seen without it; absent while it is shown there. */
  delistedMs: Partial<Record<BulletinKind, number>>;
}

/** The PDF says more. The page's signal areas are the surer, as they are not read from a layout. */
export const bulletinOf = ({ page, pdf }: Issue): Bulletin => {
  if (!page || !pdf) return (page ?? pdf)!;
  return {
    ...pdf,
    final: pdf.final || page.final,
    centre: pdf.centre ?? page.centre,
    maxWindKph: pdf.maxWindKph ?? page.maxWindKph,
    gustKph: pdf.gustKph ?? page.gustKph,
    nextIssueMs: pdf.nextIssueMs ?? page.nextIssueMs,
    headline: pdf.headline ?? page.headline,
    location: pdf.location ?? page.location,
    movement: pdf.movement ?? page.movement,
    forecast: pdf.forecast.length > 0 ? pdf.forecast : page.forecast,
    signals: page.signals ?? pdf.signals,
  };
};

export const bulletinsOf = (cyclone: CycloneRecord): Bulletin[] => cyclone.issues.map(bulletinOf);
export const latestOf = (cyclone: CycloneRecord): Bulletin => bulletinOf(cyclone.issues.at(-1)!);

export type Names = Pick<Bulletin, 'localName' | 'intlName'>;

/** A name stays once it is given, though the page and a last bulletin may leave it out. */
export const namesOf = (cyclone: CycloneRecord): Names => {
  const bulletins = bulletinsOf(cyclone);
  return {
    localName: bulletins.findLast(({ localName }) => localName)?.localName ?? null,
    intlName: bulletins.findLast(({ intlName }) => intlName)?.intlName ?? null,
  };
};

/** Local names come round every four years, so the id has the year. */
export const newCycloneId = ({ localName, intlName, issuedMs, centre }: Bulletin): string => {
  const unnamed = `unnamed-${phTime(issuedMs).format('MMDD')}-${Math.round(centre?.lon ?? 0)}e`;
  const name = localName ?? intlName ?? unnamed;
  const slug = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d-]/g, '');
  return `${phTime(issuedMs).year()}-${slug}`;
};

/** A storm can dissolve and form again, or leave the PAR and come back, under the same name. */
export const NAME_HOLDS_MS = 21 * DAY_MS;
const FOLLOWED_FOR_MS = 36 * HOUR_MS;
/** Two storms' centres are never this close, and a weak one's may be moved this far. */
const RELOCATION_KM = 250;
const TOP_SPEED_KPH = 35;

type Fix = Position & { timeMs: number };

/**
 * Whether something reported is this storm. A shared name decides; so do different names. Otherwise
 * it goes by position, as when an advisory's FUNG-WONG becomes the page's UWAN.
 */
export const isSameCyclone = (
  cyclone: CycloneRecord,
  names: Names,
  timeMs: number,
  position: Position | null,
): boolean => {
  const bulletins = bulletinsOf(cyclone);
  if (bulletins.every(({ issuedMs }) => Math.abs(issuedMs - timeMs) > NAME_HOLDS_MS)) return false;
  const known = namesOf(cyclone);
  const given = [names.localName, names.intlName];
  if ([known.localName, known.intlName].some((name) => name && given.includes(name))) return true;
  if ((known.localName && names.localName) || (known.intlName && names.intlName)) return false;

  const apartMs = (fix: Fix): number => Math.abs(fix.timeMs - timeMs);
  const [nearest] = bulletins
    .flatMap(({ centre }) => centre ?? [])
    .sort((a, b) => apartMs(a) - apartMs(b));
  if (!nearest || !position || apartMs(nearest) > FOLLOWED_FOR_MS) return false;
  const reachKm = RELOCATION_KM + (TOP_SPEED_KPH * apartMs(nearest)) / HOUR_MS;
  return distanceKm(nearest, position) <= reachKm;
};

const serialOf = ({ number }: Bulletin): number => Number.parseInt(number, 10);

const shifted = (bulletin: Bulletin, byMs: number): Bulletin => ({
  ...bulletin,
  issuedMs: bulletin.issuedMs + byMs,
  nextIssueMs: bulletin.nextIssueMs && bulletin.nextIssueMs + byMs,
  centre: bulletin.centre && { ...bulletin.centre, timeMs: bulletin.centre.timeMs + byMs },
});

/** Numbers order a storm's issues: one dated just before its predecessor kept the day before's date. */
export const inSequence = (cyclone: CycloneRecord, bulletin: Bulletin): Bulletin => {
  const slipped = bulletinsOf(cyclone).some(
    (earlier) =>
      earlier.kind === bulletin.kind &&
      serialOf(earlier) === serialOf(bulletin) - 1 &&
      earlier.issuedMs - bulletin.issuedMs >= 12 * HOUR_MS &&
      earlier.issuedMs - bulletin.issuedMs < DAY_MS,
  );
  return slipped ? shifted(bulletin, DAY_MS) : bulletin;
};

/** A printed number can be wrong, so an issue is known by its time; a date can be a day out. */
export const isSameIssue = (a: Bulletin, b: Bulletin): boolean =>
  a.kind === b.kind &&
  (a.issuedMs === b.issuedMs ||
    (serialOf(a) === serialOf(b) && Math.abs(a.issuedMs - b.issuedMs) === DAY_MS));

const byTime = (a: Issue, b: Issue): number =>
  bulletinOf(a).issuedMs - bulletinOf(b).issuedMs ||
  bulletinOf(a).kind.localeCompare(bulletinOf(b).kind);

export const withBulletin = (
  cyclone: CycloneRecord,
  origin: Origin,
  bulletin: Bulletin,
): CycloneRecord => {
  const same = cyclone.issues.find((issue) => isSameIssue(bulletinOf(issue), bulletin));
  const others = cyclone.issues.filter((issue) => issue !== same);
  return { ...cyclone, issues: [...others, { ...same, [origin]: bulletin }].sort(byTime) };
};

const isEnteringPar = ({ category, centre, forecast }: Bulletin): boolean =>
  category !== 'LPA' &&
  [centre, forecast[0]].some(
    (point) => point?.lat && point.lon && isInsidePar({ lat: point.lat, lon: point.lon }),
  );

/**
 * A storm is active until its final bulletin, or until the agency's page is read and no longer
 * shows it. Silence ends nothing. One that is entering the PAR is not dropped between its last
 * advisory and the next reading of the bulletin page.
 */
export const isActive = (cyclone: CycloneRecord, bulletinPageReadMs: number): boolean => {
  const latest = latestOf(cyclone);
  const delistedMs = cyclone.delistedMs[latest.kind];
  if (latest.kind === 'advisory' && isEnteringPar(latest)) {
    return delistedMs === undefined || delistedMs > bulletinPageReadMs;
  }
  return !latest.final && delistedMs === undefined;
};
