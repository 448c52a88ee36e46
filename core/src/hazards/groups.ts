import type { Hazard, HazardArea } from '../schemas/hazards';
import { LEVEL_RANK } from './standing';

/** One row of the list: the places of one province that one message warns in the same way. */
export interface HazardGroup extends Pick<
  HazardArea,
  'id' | 'level' | 'validFrom' | 'validTo' | 'scope' | 'province' | 'sourceId'
> {
  hazards: Hazard[];
  /** One entry for each place. */
  places: HazardArea[];
}

const groupsBy = <T>(items: readonly T[], keyOf: (item: T) => string): T[][] => {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return [...groups.values()];
};

const messageKey = ({ sourceId, level, validFrom, scope, province }: HazardArea): string =>
  `${sourceId}|${level}|${validFrom}|${scope}|${province}`;

const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** Worst first, then by province. */
export const groupHazards = (areas: readonly HazardArea[]): HazardGroup[] => {
  const places = groupsBy(areas, (area) => `${messageKey(area)}|${area.name}`).map((entries) => ({
    area: entries[0],
    hazards: entries.map(({ hazard }) => hazard),
  }));
  return groupsBy(places, ({ area, hazards }) => `${messageKey(area)}|${hazards.join()}`)
    .map((members): HazardGroup => {
      const [{ area, hazards }] = members;
      const { id, level, validFrom, validTo, scope, province, sourceId } = area;
      const places = members
        .map((member) => member.area)
        .sort((a, b) => compareText(a.name, b.name));
      return { id, level, validFrom, validTo, scope, province, sourceId, hazards, places };
    })
    .sort(
      (a, b) =>
        LEVEL_RANK[b.level] - LEVEL_RANK[a.level] ||
        compareText(a.province ?? '', b.province ?? '') ||
        compareText(a.id, b.id),
    );
};

/**
 * The warning that a group's dots stand for, among groups listed worst first. A yellow dot in a
 * province under a red warning would read as the lesser danger, so the province's takes its place.
 */
export const worstOver = (group: HazardGroup, groups: readonly HazardGroup[]): HazardGroup =>
  groups.find(
    ({ scope, province, level }) =>
      scope === 'province' &&
      province === group.province &&
      LEVEL_RANK[level] > LEVEL_RANK[group.level],
  ) ?? group;
