import { type Office, warningsSourceId } from '@tfm/core/warnings/offices';

import { matchPlaces, namedPlacesOf } from '../../places';
import { keyOf, type Message } from '../board';
import type { RainAdvisory } from '../sources/regional-pages/rain-advisory';

const LABELS = {
  'thunderstorm-advisory': 'Thunderstorm advisory',
  'rainfall-advisory': 'Rainfall advisory',
};

/** Thunderstorm advisories overlap, each for its own storms, so only a final ends the others. */
export const rainAdvisoryMessage = (printed: RainAdvisory, office: Office): Message => {
  const { kind, serial, issuedMs, isFinal, isRenewed, parts } = printed;
  const key = keyOf(printed);
  return {
    key,
    printedMs: issuedMs,
    series: kind,
    serial,
    ends: isFinal || isRenewed ? [kind] : [],
    isRenewed,
    notices: parts.map(({ phase, places, text, untilMs }, index) => ({
      warning: {
        id: `${office}-${key}-${index}`,
        sourceId: warningsSourceId(office),
        product: 'rain-advisory',
        label: LABELS[kind],
        severity: 'minor',
        ...namedPlacesOf(matchPlaces(places, { office })),
        text,
        phase,
      },
      lastsMs: untilMs - issuedMs,
    })),
  };
};
