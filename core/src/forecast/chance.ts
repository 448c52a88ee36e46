/** A member counts as wet when it gives at least this much in a 3-hour slot. */
export const WET_SLOT_MM = 1;

/** With fewer members than this there is no chance of rain, which is not a chance of 0%. */
export const FEWEST_MEMBERS = 20;

export const chancePctOf = (wetMembers: number, members: number): number | null =>
  members < FEWEST_MEMBERS ? null : Math.round((100 * wetMembers) / members);

/** The chance that people see and alerts compare: 31 members cannot support a finer one. */
export const shownChancePct = (chancePct: number): number => Math.round(chancePct / 10) * 10;
