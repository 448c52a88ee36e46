import type { WindSignal } from '@tfm/core/schemas/cyclones';

import { islandGroupOf, matchPlaces } from '../../../places';

type Area = WindSignal['areas'][number];

const STOPS_SHORT = /\([^)]*$|\b(?:the|of|and|including|portions?)$/;
/** It begins after its list's beginning or inside a word, or a name is missing from it. */
const HAS_GAP =
  /^[,.;)]|^(?!the\b|rest\b|mainland|extreme|central|north|south|east|west)\p{Ll}|,\s*,/u;

/** A name that two provinces' towns share can be misplaced, so most of the towns decide. */
const isMisfiled = ({ islandGroup, text }: Area): boolean => {
  const groups = islandGroup === null ? [] : matchPlaces(text).townIds.map(islandGroupOf);
  return groups.filter((group) => group !== islandGroup).length > groups.length / 2;
};

const bracketsBalance = (text: string): boolean =>
  text.split('(').length === text.split(')').length;

/**
 * Whether a cell's text can be all that was printed there, and nothing of its neighbours'. Between
 * drawn rules only its end can be lost, over a page; any other oddity is the agency's own.
 */
export const isWholeCell = (area: Area, isRuled: boolean): boolean =>
  !STOPS_SHORT.test(area.text) &&
  (isRuled || (!HAS_GAP.test(area.text) && bracketsBalance(area.text) && !isMisfiled(area)));
