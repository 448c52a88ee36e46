import { CATEGORY_NAMES } from '@tfm/core/cyclones/category';
import { phDate, phTime } from '@tfm/core/time';

import { type Issue, ISSUE_GAP_MS } from './issues';
import { coastsUnder } from './signals';
import { ISLAND_GROUPS, listed, PROVINCES, roughKm } from './towns';

export const clockOf = (ms: number): string => phTime(ms).format('h:mm A');
export const dateOf = (ms: number): string => phTime(ms).format('DD MMMM YYYY');

/** `5:00 AM tomorrow` */
export const nextIssueOf = (issuedMs: number): string => {
  const nextMs = issuedMs + ISSUE_GAP_MS;
  return `${clockOf(nextMs)} ${phDate(nextMs) === phDate(issuedMs) ? 'today' : 'tomorrow'}`;
};

export const nameOf = ({ localName, intlName, centre }: Issue): string =>
  (localName ?? intlName ?? `The ${CATEGORY_NAMES[centre.category]}`).toUpperCase();

export const headlineOf = (issue: Issue): string =>
  issue.final
    ? `“${nameOf(issue)}” NO LONGER THREATENS THE COUNTRY.`
    : `“${nameOf(issue)}” CONTINUES TO MOVE ${issue.movement.replace(/ at .*/, '').toUpperCase()}.`;

const surgeOf = ({ signals }: Issue): string[] => {
  const [high, slight] = [coastsUnder(signals, 3, 5), coastsUnder(signals, 2, 2)];
  const over = 'within the next 48 hours over the low-lying or exposed coastal localities of';
  const sentences = [
    high.length > 0 &&
      `There is a high risk of life-threatening storm surge with peak heights exceeding 3.0 m ${over} ${listed(high)}.`,
    slight.length > 0 &&
      `There is a minimal to moderate risk of storm surge with peak heights of 1.0 to 2.0 m ${over} ${listed(slight)}.`,
  ].filter(Boolean);
  return sentences.length > 0 ? [sentences.join(' ')] : [];
};

const seasOf = ({ signals, centre }: Issue): string[] => {
  const rows = signals.flatMap(({ level }) => {
    const coasts = coastsUnder(signals, level, level);
    const metres = Math.min(14, 2.5 * level + centre.windKph / 60).toFixed(0);
    return coasts.length > 0 ? `Up to ${metres}.0 m over the seaboards of ${listed(coasts)}.` : [];
  });
  return rows.length === 0
    ? []
    : [
        'HAZARDS AFFECTING COASTAL WATERS',
        `A Gale Warning is in effect over the seaboards of ${listed(ISLAND_GROUPS.filter((group) => signals.some(({ areas }) => areas[group])))}.`,
        ...rows,
      ];
};

const LANDS_WITHIN_KM = 30;

const landfallOf = (issue: Issue): string[] => {
  for (const fix of issue.ahead) {
    const province = PROVINCES.find(({ towns }) =>
      towns.some((town) => roughKm(fix, town) < LANDS_WITHIN_KM),
    );
    if (!province) continue;
    if (fix.timeMs === issue.issuedMs) return [];
    const time = phTime(fix.timeMs);
    const part = ['early morning', 'morning', 'afternoon', 'evening'][Math.floor(time.hour() / 6)];
    return [
      `On the track forecast, ${nameOf(issue)} may make landfall over ${province.name} on ${time.format('dddd (D MMMM)')} ${part}.`,
    ];
  }
  return [];
};

/** Headings are in capitals. */
export const proseOf = (issue: Issue): string[] => [
  'HAZARDS AFFECTING LAND AREAS',
  'This is made-up demonstration data. It is not a warning from PAGASA.',
  `Heavy rain from ${nameOf(issue)} may bring floods and landslides, especially in areas that are highly susceptible to them and where it has already rained for days.`,
  'The highest Wind Signal that may be hoisted during its passage is Wind Signal No. 5.',
  ...surgeOf(issue),
  ...seasOf(issue),
  'TRACK AND INTENSITY OUTLOOK',
  ...landfallOf(issue),
  'Heavy rain, severe winds and storm surge may be felt far from the center, and the track may still shift.',
];
