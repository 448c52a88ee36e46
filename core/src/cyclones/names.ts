import type { Typhoon } from '../schemas/typhoons';
import { CATEGORY_NAMES } from './category';

type Named = Pick<Typhoon, 'localName' | 'intlName'>;

/** Bulletins print names in capitals: `FUNG-WONG` is written `Fung-wong` in running text. */
export const properName = (name: string): string => name.charAt(0) + name.slice(1).toLowerCase();

/** The name that people in the country use, or null for a storm that has none yet. */
export const stormName = ({ localName, intlName }: Named): string | null => {
  const name = localName ?? intlName;
  return name === null ? null : properName(name);
};

/** `Typhoon UWAN (FUNG-WONG)`, as the agency heads a bulletin. */
export const agencyTitle = (storm: Named & Pick<Typhoon, 'category'>): string => {
  const [first, second] = [storm.localName, storm.intlName].filter((name) => name !== null);
  return [CATEGORY_NAMES[storm.category], first, second && `(${second})`].filter(Boolean).join(' ');
};
