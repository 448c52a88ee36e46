import { squeeze } from '@tfm/core/text';

/** A province with some of its towns, or with none for all of it. Now and then a city alone. */
export interface NamedPlace {
  name: string;
  towns: string[];
}

const LONGEST_NAME = 200;

/** Undoes hashtag spelling: `CityOfAlaminos`, `EnriqueB.Magalona`. */
const spaced = (name: string): string =>
  squeeze(name.slice(0, LONGEST_NAME).replace(/([\p{Ll}.])(?=\p{Lu})/gu, '$1 '))
    .replace(/^(the )?((rest|portions?|parts?|whole|entire)\b( of\b)?)/i, '')
    .replace(/^[.: ]+|[.: ]+$/g, '');

/** Reads `#Iloilo(Oton, IloiloCity) and #Guimaras`. It is typed by hand, so brackets may not pair. */
export const readPlaceList = (text: string): NamedPlace[] => {
  const places: NamedPlace[] = [];
  // A bracket within a bracket gives a town's other name.
  const flat = text.replace(/\((?:[^()]|\([^()]*\))*\)/g, (list) =>
    list.replace(/(?!^)\([^()]*\)/g, ''),
  );
  const parts = flat.split(/([(),;#&\n]|(?<![\p{L}-])and(?![\p{L}-]))/iu);
  let open: NamedPlace | null = null;
  let closes = false;
  for (let i = 0; i < parts.length; i += 2) {
    const [name, mark] = [spaced(parts[i]), parts[i + 1]];
    if (mark === '(') {
      if (name) places.push({ name, towns: [] });
      open = places.at(-1) ?? null;
      const next = parts.indexOf('(', i + 2);
      closes = parts.slice(i + 2, next < 0 ? undefined : next).includes(')');
    } else if (name && open) open.towns.push(name);
    else if (name) places.push({ name, towns: [] });
    // Within brackets that never close, a hashtag starts the next province.
    if (mark === ')' || (mark === '#' && !closes)) open = null;
  }
  return places;
};
