import { officeOf, OFFICES, warningsSourceId } from '../warnings/offices';
import { FLOOD_ADVISORIES } from '../warnings/products';

export const HAZARD_SOURCE_IDS = [FLOOD_ADVISORIES, ...OFFICES.map(warningsSourceId)];

export const HAZARD_CREDIT = 'DOST-PAGASA (flood advisories CC BY 4.0)';

/** The sources that must all be read before a province can be called clear. */
export const sourcesCovering = (province: string): string[] => [
  FLOOD_ADVISORIES,
  warningsSourceId(officeOf(province)),
];
