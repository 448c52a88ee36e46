import { HOUR_MS, phDate, phTime } from '@tfm/core/time';
import { type Office, OFFICES } from '@tfm/core/warnings/offices';

import { type Agency, html } from '../../agency';

export const NO_WARNING = 'As of today, there is no Heavy Rainfall Warning Issued.';

export interface WarningText {
  office: Office;
  /** With any suffix: `14`, `6 FINAL`. */
  number: string;
  issuedMs: number;
  levels: { colour: 'Red' | 'Orange' | 'Yellow'; places: string; landslides: boolean }[];
}

/** One message, in the capital's wording or in that of the other offices. */
export const warningMessage = ({ office, number, issuedMs, levels }: WarningText): string => {
  const isCapital = office === 'ncrprsd';
  const nextMs = issuedMs + 3 * HOUR_MS;
  return [
    `Heavy Rainfall Warning No. ${number} #${office.toUpperCase()}`,
    'Weather System: A made-up storm',
    phTime(issuedMs).format(
      isCapital ? '[Issued at:] h:mm A, D MMMM YYYY(dddd)' : '[Issued at] hh:mm A DD MMMM YYYY',
    ),
    '',
    ...levels.flatMap(({ colour, places, landslides }) => [
      isCapital
        ? `${colour.toUpperCase()} WARNING LEVEL: ${places}.`
        : `${colour} Warning: ${places}`,
      `Associated Hazard: FLOODING${landslides ? ' and LANDSLIDES' : ''}.`,
      '',
    ]),
    `Watch for the next warning to be issued at ${phTime(nextMs).format('hh:mm A')} ${
      phDate(nextMs) === phDate(issuedMs) ? 'Today' : 'Tomorrow'
    }.`,
  ].join('<br />\n');
};

// Real messages were captured but no whole page was, so the markup round them is made up.
export const warningsPage = (messages: readonly string[]): string =>
  `<!DOCTYPE html><html><body><div id="rainfalls">${messages.map((message) => `<div>${message}</div>`).join('')}</div></body></html>`;

export const officeAsked = ({ host, pathname }: URL): Office | undefined =>
  OFFICES.find(
    (office) => host === 'www.pagasa.dost.gov.ph' && pathname === `/regional-forecast/${office}`,
  );

export const warningsAgency =
  (messagesAt: (office: Office, nowMs: number) => string[]): Agency =>
  ({ url, nowMs }) => {
    const office = officeAsked(url);
    return office && html(warningsPage(messagesAt(office, nowMs)));
  };
