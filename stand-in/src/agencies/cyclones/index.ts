import { type Agency, type FeedReply, html } from '../../agency';
import { remember } from '../../remember';
import type { World } from '../../world';
import { advisoryPage, archivedPdfUrl, bulletinPage, FILES, newestPdfUrl } from './bulletin-page';
import { bulletinPdf } from './bulletin-pdf';
import { type Issue, ISSUE_GAP_MS, issuesOf } from './issues';
import { trackFile } from './track-file';
import { advisoryListing, weatherAdvisoryPdf } from './weather-advisories';

const SITE = 'https://www.pagasa.dost.gov.ph';
export const BULLETIN_PAGE_URL = `${SITE}/tropical-cyclone/severe-weather-bulletin`;
const ADVISORY_PAGE_URL = `${SITE}/tropical-cyclone-advisory-iframe`;
const TRACK_FILE_URL = `${FILES}/cyclone.dat`;
const WEATHER_ADVISORIES_URL = `${FILES}/weather_advisory/`;

export const pdf = (body: Uint8Array): FeedReply => ({ type: 'application/pdf', body });

const isBulletin = ({ kind }: Issue): boolean => kind === 'bulletin';
const newest = (issues: Issue[]): Issue => issues[issues.length - 1];

export const cycloneAgencies = (world: World): Agency[] => {
  const agency: Agency = ({ url: { href }, nowMs }) => {
    if (!href.startsWith(`${SITE}/tropical-cyclone`) && !href.startsWith(FILES)) return undefined;
    const timelines = remember(['issues', world], () =>
      world.cyclones.map((cyclone) => ({ cyclone, issues: issuesOf(world, cyclone) })),
    );
    const begun = timelines
      .map(({ cyclone, issues }) => ({
        cyclone,
        issues: issues.filter((i) => i.issuedMs <= nowMs),
      }))
      .filter(({ issues }) => issues.length > 0);
    const current = begun
      .map(({ issues }) => issues)
      .filter((issues) => nowMs < newest(issues).issuedMs + ISSUE_GAP_MS);
    const onPage = current.map((issues) => issues.filter(isBulletin)).filter((i) => i.length > 0);
    const advisories = current.map(newest).filter((issue) => !isBulletin(issue));
    const advisoryUrls = advisories.map((_, index) => `${FILES}/tcadvisory${index || ''}.pdf`);
    const rainy = begun[0]?.issues.filter(({ signals }) => signals.length > 0) ?? [];

    if (href === BULLETIN_PAGE_URL) return html(bulletinPage(onPage));
    if (href === ADVISORY_PAGE_URL) return html(advisoryPage(advisoryUrls));
    if (href === TRACK_FILE_URL) return { type: 'text/plain', body: trackFile(world, begun) };
    if (href === WEATHER_ADVISORIES_URL) return html(advisoryListing(rainy));

    const number = Number(/weather_advisory\/Advisory%23(\d+)\.pdf$/.exec(href)?.[1]);
    if (rainy[number - 1])
      return remember(['weather advisory', rainy[number - 1], number], () =>
        weatherAdvisoryPdf(rainy[number - 1], number),
      ).then(pdf);
    const bulletins = begun.flatMap(({ issues }) => issues.filter(isBulletin));
    const issue =
      advisories[advisoryUrls.indexOf(href)] ??
      bulletins.findLast((one) => href === newestPdfUrl(one) || href === archivedPdfUrl(one));
    return issue && remember(['bulletin', issue], () => bulletinPdf(issue)).then(pdf);
  };
  return [agency];
};
