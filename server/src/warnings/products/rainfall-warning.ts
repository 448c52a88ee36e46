import type { HazardLevel } from '@tfm/core/schemas/hazards';
import { COLOUR_OF_LEVEL, RAINFALL_COLOURS } from '@tfm/core/warnings/levels';
import { type Office, warningsSourceId } from '@tfm/core/warnings/offices';

import { matchLevels, namedPlacesOf } from '../../places';
import { keyOf, type Message } from '../board';
import type { RainfallWarning } from '../sources/regional-pages/rainfall-warning';

/** One warning for each colour. It also takes over from its office's rainfall advisory. */
export const rainfallWarningMessage = (printed: RainfallWarning, office: Office): Message => {
  const { kind, serial, issuedMs, untilMs, levels } = printed;
  const key = keyOf(printed);
  const matches = matchLevels(
    levels.map(({ places }) => places),
    { office },
  );
  return {
    key,
    printedMs: issuedMs,
    series: kind,
    serial,
    ends: [kind, 'rainfall-advisory'],
    isRenewed: true,
    notices: levels.map(({ colour, namesLandslides, text }, index) => ({
      warning: {
        id: `${office}-${key}-${index}`,
        sourceId: warningsSourceId(office),
        product: 'rainfall-warning',
        ...RAINFALL_COLOURS[colour],
        ...namedPlacesOf(matches[index]),
        text,
        hazards: namesLandslides ? ['flood', 'landslide'] : ['flood'],
      },
      lastsMs: untilMs - issuedMs,
      drawing: {
        id: `${office}-${issuedMs / 1000}-${index}`,
        wholeProvinces: matches[index].wholeProvinces,
      },
    })),
  };
};

/** As 0.1.0 stored it: with its names, but not its text. */
export interface ReleasedWarning {
  number: number | null;
  issuedMs: number;
  untilMs: number;
  levels: {
    level: HazardLevel;
    namesLandslides: boolean;
    places: { name: string; towns: string[] }[];
  }[];
}

export const releasedWarningMessages = (
  held: ReleasedWarning | null,
  office: Office,
): Message[] => {
  if (!held) return [];
  const { number, issuedMs, untilMs } = held;
  const levels = held.levels.map(({ level, namesLandslides, places }) => {
    const text = places
      .map(({ name, towns }) => (towns.length > 0 ? `${name}(${towns.join(', ')})` : name))
      .join(', ');
    return { colour: COLOUR_OF_LEVEL[level], namesLandslides, places: text, text };
  });
  const heading = { serial: number ?? undefined, issuedMs, isFinal: levels.length === 0 };
  return [
    rainfallWarningMessage({ kind: 'rainfall-warning', ...heading, untilMs, levels }, office),
  ];
};
