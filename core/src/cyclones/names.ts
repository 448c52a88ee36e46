import type { Cyclone } from '../schemas/cyclones';
import { CATEGORY_NAMES } from './category';

type Named = Pick<Cyclone, 'localName' | 'intlName'>;

/** Bulletins print names in capitals: `FUNG-WONG` is written `Fung-wong` in running text. */
export const properName = (name: string): string => name.charAt(0) + name.slice(1).toLowerCase();

/** The name that people in the country use, or null for a cyclone that has none yet. */
export const cycloneName = ({ localName, intlName }: Named): string | null => {
  const name = localName ?? intlName;
  return name === null ? null : properName(name);
};

/** `Typhoon UWAN (FUNG-WONG)`, as the agency heads a bulletin. */
export const agencyTitle = (cyclone: Named & Pick<Cyclone, 'category'>): string => {
  const [first, second] = [cyclone.localName, cyclone.intlName].filter((name) => name !== null);
  return [CATEGORY_NAMES[cyclone.category], first, second && `(${second})`]
    .filter(Boolean)
    .join(' ');
};

/** `Typhoon Uwan`. Categories keep PAGASA's English terms in every language. */
export const cycloneTitle = (cyclone: Named & Pick<Cyclone, 'category'>): string =>
  [CATEGORY_NAMES[cyclone.category], cycloneName(cyclone)].join(' ').trim();
