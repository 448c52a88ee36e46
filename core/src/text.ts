/** Joins runs of white space of every kind (U+00A0 too) into one space, and trims. */
export const squeeze = (text: string): string => text.replace(/\s+/g, ' ').trim();
