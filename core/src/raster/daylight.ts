import { type Anchor, classBetween, type ColorScale, stepsOf, UNKNOWN_VEIL } from './scale';

/** The sea is navy and cloud is white. Half of the range goes to a storm's bright, shadowed top. */
const ANCHORS: Anchor[] = [
  [0, '#06142B', 255],
  [6, '#0F2C55', 255],
  [20, '#3F5C82', 255],
  [45, '#76869E', 255],
  [70, '#ADB6C5', 255],
  [95, '#F0F3F7', 255],
  [118, '#FFFFFF', 255],
];

export const DAYLIGHT_STEP_PERCENT = 2;

/** The share of sunlight that is reflected, in %. A slope that faces a low sun gives over 100. */
export const DAYLIGHT_SCALE: ColorScale = {
  classes: stepsOf(0, 120, DAYLIGHT_STEP_PERCENT).map((from) => classBetween(ANCHORS, from)),
  noData: UNKNOWN_VEIL,
};

export const DAYLIGHT_LEGEND = stepsOf(0, 110, 10).map((value) => ({
  value,
  color: classBetween(ANCHORS, value).color,
}));
