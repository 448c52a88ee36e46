/** Mildest first. A severity orders and colours, and is never shown as a word. */
export const SEVERITIES = ['minor', 'moderate', 'severe', 'extreme'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const rankOf = (severity: Severity): number => SEVERITIES.indexOf(severity) + 1;

export const isSevere = ({ severity }: { severity: Severity }): boolean =>
  rankOf(severity) >= rankOf('severe');
